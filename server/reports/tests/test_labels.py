import pytest
import zxingcpp

from checkout.tests.factories import ControllerFactory
from reports.tests.pdf import generate_pdf, generate_text


def scan_codes(pdf):
    images = [page.render(scale=3).to_pil() for page in pdf]
    return [barcode.text for image in images for barcode in zxingcpp.read_barcodes(image)]


@pytest.mark.parametrize(
    ("label_code", "expected_code"),
    [(None, "1001"), ("TA-L3-VAV-07", "TA-L3-VAV-07"), ("Küche-Δ1", "Küche-Δ1")],
)
def test_qr_code_holds_the_label_code_or_the_device_instance(project, lead, label_code, expected_code):
    ControllerFactory(project=project, device_instance=1001, label_code=label_code)

    assert scan_codes(generate_pdf(project, lead, "labels")) == [expected_code]


def test_every_controller_has_a_label_across_pages(project, lead):
    controllers = ControllerFactory.create_batch(11, project=project)

    codes = scan_codes(generate_pdf(project, lead, "labels"))

    assert sorted(codes) == sorted(str(controller.device_instance) for controller in controllers)


def test_label_names_the_controller_and_its_location(project, lead):
    ControllerFactory(project=project, name="AHU-1", device_instance=1001, floor="L3", location="Plant room")

    assert "AHU-1 Device 1001 L3 · Plant room Tower A" in generate_text(project, lead, "labels")
