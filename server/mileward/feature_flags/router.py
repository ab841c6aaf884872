from fastapi import APIRouter

router = APIRouter(tags=["feature flags"])
