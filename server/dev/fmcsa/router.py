from fastapi import APIRouter

from dev.smtp_server import Mailbox


def create_fmcsa_router(mailbox: Mailbox) -> APIRouter:
    return APIRouter(prefix="/fmcsa")
