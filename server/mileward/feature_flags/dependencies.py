from mileward.auth.dependencies import CurrentDriver
from mileward.dependencies import SessionDep
from mileward.errors import ApiError
from mileward.feature_flags.service import is_preview_withdrawn


class PreviewWithdrawnError(ApiError):
    status_code = 410
    code = "preview_withdrawn"


async def require_active_preview(session: SessionDep, driver: CurrentDriver) -> None:
    """Depends on `driver` so that a missing credential is reported first."""
    if await is_preview_withdrawn(session):
        raise PreviewWithdrawnError("the Route Risk preview is withdrawn")
