from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_on_another_connection(function):
    def run_and_close():
        try:
            function()
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=1) as executor:
        executor.submit(run_and_close).result()
