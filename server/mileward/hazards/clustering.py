"""Spatial searches of the crash importer."""

import heapq
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy.spatial import KDTree

EARTH_RADIUS_M = 6_371_008.8
CLUSTER_RADIUS_M = 150

# (lat, lon) in degrees.
Position = tuple[float, float]


def project_positions(positions: Sequence[Position]) -> NDArray[np.float64]:
    """Return Earth-centered coordinates in meters, where distances hold at every latitude."""
    lat, lon = np.radians(np.reshape(positions, (-1, 2))).T
    unit_components = [np.cos(lat) * np.cos(lon), np.cos(lat) * np.sin(lon), np.sin(lat)]
    return np.column_stack([EARTH_RADIUS_M * component for component in unit_components])


def find_clusters(positions: Sequence[Position], min_size: int) -> list[list[int]]:
    """Return the indexes of each cluster, whatever the order of `positions`.

    Each step takes the position with the most unassigned neighbors within CLUSTER_RADIUS_M.
    Unlike DBSCAN, this cannot chain the crashes along a freeway into one long cluster.
    """
    points = project_positions(positions)
    tree = KDTree(points)
    # Agencies snap crashes to intersections, so each distinct position is searched once.
    centers, point_indexes = np.unique(points, axis=0, return_index=True)
    sizes = tree.query_ball_point(centers, CLUSTER_RADIUS_M, return_length=True).tolist()
    heap = [(-size, center_index) for center_index, size in enumerate(sizes) if size >= min_size]
    heapq.heapify(heap)

    is_assigned = np.zeros(len(points), dtype=bool)
    clusters = []
    while heap:
        negated_size, center_index = heapq.heappop(heap)
        if is_assigned[point_indexes[center_index]]:
            continue
        neighbors = np.array(tree.query_ball_point(centers[center_index], CLUSTER_RADIUS_M))
        members = neighbors[~is_assigned[neighbors]]
        # Sizes only decrease, so an entry whose size is still current is the largest.
        if len(members) == -negated_size:
            is_assigned[members] = True
            clusters.append(members.tolist())
        elif len(members) >= min_size:
            heapq.heappush(heap, (-len(members), center_index))
    return clusters


def find_neighbor_pairs(positions: Sequence[Position]) -> list[tuple[int, int]]:
    """Return the sorted index pairs (i, j), i < j, of positions within CLUSTER_RADIUS_M."""
    return sorted(KDTree(project_positions(positions)).query_pairs(CLUSTER_RADIUS_M))
