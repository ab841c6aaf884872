def test_response_is_not_storable_by_default(client, driver_headers):
    response = client.get("/me", headers=driver_headers)

    assert response.headers["Cache-Control"] == "no-store"


def test_route_keeps_its_own_cache_control(client, driver_headers):
    response = client.get("/hazards?bbox=-122,37,-121.5,37.5", headers=driver_headers)

    assert response.headers["Cache-Control"] == "private, no-cache"
