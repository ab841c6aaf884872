import pytest

BODY = {"unitNumber": "214", "vin": "1M8GDM9AXKP042788", "recorderId": "MW-214"}


@pytest.fixture
def put_vehicle(client, fleet_headers):
    def put_vehicle(external_id="V-1", headers=fleet_headers, **overrides):
        return client.put(f"/fleet/vehicles/{external_id}", json=BODY | overrides, headers=headers)

    return put_vehicle


@pytest.fixture
def list_unit_numbers(client, driver_headers):
    return lambda: [
        vehicle["unitNumber"] for vehicle in client.get("/vehicles", headers=driver_headers).json()
    ]


def test_second_upsert_updates_the_vehicle(put_vehicle, list_unit_numbers):
    put_vehicle()

    put_vehicle(unitNumber="215")

    assert list_unit_numbers() == ["215"]


def test_deactivated_vehicle_is_not_listed(put_vehicle, list_unit_numbers):
    put_vehicle(isActive=False).raise_for_status()

    assert list_unit_numbers() == []


def test_vehicle_of_another_fleet_is_not_listed(
    put_vehicle, list_unit_numbers, other_fleet_headers
):
    put_vehicle(headers=other_fleet_headers).raise_for_status()

    assert list_unit_numbers() == []


@pytest.mark.parametrize(
    "vin", [" 1m8gdm9axkp042788 ", "1M8 GDM9A X KP042788", "1M8-GDM9AX-KP042788"]
)
def test_upsert_normalizes_the_vin(put_vehicle, vin):
    assert put_vehicle(vin=vin).json()["vin"] == "1M8GDM9AXKP042788"


@pytest.mark.parametrize(
    ("vin", "cause"),
    [
        ("1M8GDM9AXKP04278", "17 letters and digits"),
        ("1M8GDM9AXKPO42788", "without I, O or Q"),
        ("1M8GDM9AXKP042789", "check digit"),
    ],
)
def test_upsert_explains_an_invalid_vin(put_vehicle, vin, cause):
    assert cause in put_vehicle(vin=vin).json()["detail"]


def test_two_active_vehicles_cannot_share_a_recorder(put_vehicle):
    put_vehicle("V-1")

    assert put_vehicle("V-2").status_code == 409


def test_recorder_of_a_deactivated_vehicle_can_be_reused(put_vehicle):
    put_vehicle("V-1", isActive=False)

    assert put_vehicle("V-2").status_code == 200
