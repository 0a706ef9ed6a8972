"""Creates and drops the database that DATABASE_URL names."""

import psycopg
from django.conf import settings
from django.core.management import CommandError
from django.db import connection
from psycopg import sql


def connect_to_maintenance_database() -> psycopg.Connection:
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "connect_timeout": 5}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"Start PostgreSQL or correct DATABASE_URL in .env: {reason}") from error


def create_missing_database() -> None:
    database_name = settings.DATABASES["default"]["NAME"]
    with connect_to_maintenance_database() as maintenance:
        if maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            maintenance.execute(statement.format(sql.Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege as error:
            raise CommandError("The role in DATABASE_URL needs CREATEDB: run `createuser --createdb`.") from error


def drop_database() -> None:
    database_name = settings.DATABASES["default"]["NAME"]
    with connect_to_maintenance_database() as maintenance:
        maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(database_name)))
