import psycopg
from django.db import connection


def connect_to_maintenance_database() -> psycopg.Connection:
    return psycopg.connect(**{**connection.get_connection_params(), "dbname": "postgres"}, autocommit=True)
