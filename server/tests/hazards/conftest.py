import pytest
from sqlmodel import select

from mileward.hazards.models import Crash, Hazard


@pytest.fixture
def write_file(tmp_path):
    def write_file(content, name="crashes.csv"):
        path = tmp_path / name
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return path

    return write_file


@pytest.fixture
def import_crashes(run_command, write_file):
    return lambda content, *options: run_command("import-crashes", write_file(content), *options)


@pytest.fixture
def load_hazards(session):
    statement = select(*Hazard.__table__.columns).order_by(Hazard.lat, Hazard.source_name)
    return lambda: session.exec(statement).all()


@pytest.fixture
def load_crashes(session):
    statement = select(*Crash.__table__.columns).order_by(Crash.record_id)
    return lambda: session.exec(statement).all()
