import math

import pytest
from hypothesis import given, settings, strategies

from mileward.hazards.clustering import EARTH_RADIUS_M, find_clusters


def build_positions(eastings_m, lat=37.0):
    parallel_radius_m = EARTH_RADIUS_M * math.cos(math.radians(lat))
    return [(lat, -120 + math.degrees(easting_m / parallel_radius_m)) for easting_m in eastings_m]


def cluster_eastings(eastings_m, min_size):
    clusters = find_clusters(build_positions(eastings_m), min_size)
    return sorted(sorted(eastings_m[index] for index in cluster) for cluster in clusters)


@pytest.mark.parametrize("lat", [19, 37, 70])
@pytest.mark.parametrize(("distance_m", "expected_count"), [(149, 1), (151, 0)])
def test_cluster_radius_is_150_m_at_every_latitude(lat, distance_m, expected_count):
    assert len(find_clusters(build_positions([0, distance_m], lat), 2)) == expected_count


def test_position_with_the_most_neighbors_is_clustered_first():
    assert cluster_eastings([0, 140, 280, 400, 420], min_size=2) == [[140, 280, 400, 420]]


def test_crashes_along_a_freeway_do_not_chain():
    clusters = cluster_eastings(range(0, 10_000, 20), min_size=3)

    assert max(cluster[-1] - cluster[0] for cluster in clusters) <= 300


@settings(deadline=None, derandomize=True)
@given(strategies.lists(strategies.integers(0, 2000), min_size=1))
def test_each_position_is_in_exactly_one_cluster(eastings_m):
    clusters = find_clusters(build_positions(eastings_m), min_size=1)

    indexes = sorted(index for cluster in clusters for index in cluster)
    assert indexes == list(range(len(eastings_m)))


@settings(deadline=None, derandomize=True)
@given(strategies.lists(strategies.integers(0, 2000), min_size=1))
def test_clusters_do_not_depend_on_row_order(eastings_m):
    assert cluster_eastings(eastings_m[::-1], 2) == cluster_eastings(eastings_m, 2)
