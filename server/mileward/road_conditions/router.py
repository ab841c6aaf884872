from fastapi import APIRouter

router = APIRouter(tags=["road conditions"])
