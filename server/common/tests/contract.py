import json
from pathlib import Path

CONTRACT_DIRECTORY = Path(__file__).resolve().parents[3] / "contract"


def load_contract_cases(name):
    return json.loads((CONTRACT_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
