"""Receives what the server sends out, mail and roadside transfers, and lists it over HTTP."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from dev.fmcsa.router import create_fmcsa_router
from dev.settings import read_port
from dev.smtp_server import Mailbox, read_plain_text, run_smtp_server

mailbox = Mailbox()


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    with run_smtp_server(mailbox, read_port("SMTP")):
        yield


app = FastAPI(lifespan=lifespan)
app.include_router(create_fmcsa_router(mailbox))


@app.get("/mail")
async def list_mail() -> list[dict[str, str]]:
    return [
        {"to": message["To"], "subject": message["Subject"], "text": read_plain_text(message)}
        for message in mailbox.messages
    ]
