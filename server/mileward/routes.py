"""Every route of the API."""

from fastapi import APIRouter

from mileward.auth.reset_router import router as reset_router
from mileward.auth.router import router as auth_router
from mileward.disclaimers.router import router as disclaimers_router
from mileward.duty.router import router as duty_router
from mileward.errors import ErrorResponse
from mileward.events.fleet_router import router as events_fleet_router
from mileward.events.router import router as events_router
from mileward.feature_flags.router import router as feature_flags_router
from mileward.feedback.router import router as feedback_router
from mileward.fleets.router import router as fleets_router
from mileward.hazards.router import router as hazards_router
from mileward.health.router import router as health_router
from mileward.inspections.fleet_router import router as inspections_fleet_router
from mileward.inspections.router import router as inspections_router
from mileward.performance.fleet_router import router as performance_fleet_router
from mileward.performance.router import router as performance_router
from mileward.realtime.router import router as realtime_router
from mileward.road_conditions.router import router as road_conditions_router
from mileward.roadside.router import router as roadside_router

router = APIRouter(
    responses={"4XX": {"model": ErrorResponse}},
    generate_unique_id_function=lambda route: route.name,
)
router.include_router(auth_router)
router.include_router(disclaimers_router)
router.include_router(duty_router)
router.include_router(events_fleet_router)
router.include_router(events_router)
router.include_router(feature_flags_router)
router.include_router(feedback_router)
router.include_router(fleets_router)
router.include_router(hazards_router)
router.include_router(health_router)
router.include_router(inspections_router)
router.include_router(inspections_fleet_router)
router.include_router(performance_fleet_router)
router.include_router(performance_router)
router.include_router(realtime_router)
router.include_router(reset_router)
router.include_router(road_conditions_router)
router.include_router(roadside_router)
