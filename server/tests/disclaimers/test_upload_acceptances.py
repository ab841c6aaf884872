from uuid import uuid4

from sqlmodel import select

from mileward.disclaimers.models import DisclaimerAcceptance


def test_repeated_upload_stores_one_acceptance_for_the_driver(
    client, session, driver, driver_headers
):
    batch = {
        "records": [{"id": str(uuid4()), "version": "1", "acceptedAt": "2027-01-08T14:00:00Z"}]
    }

    client.post("/disclaimer-acceptances", json=batch, headers=driver_headers)
    client.post("/disclaimer-acceptances", json=batch, headers=driver_headers)

    acceptance = session.exec(select(DisclaimerAcceptance)).one()
    assert (acceptance.driver_id, acceptance.version) == (driver.id, "1")
