from typing import Annotated

from pydantic import Field

from mileward.batches import Batch, ClientRecord
from mileward.schemas import ApiModel, Instant, Text

DisclaimerVersion = Annotated[Text, Field(min_length=1, max_length=40)]


class DisclaimerStatement(ApiModel):
    title: Text = Field(min_length=1, max_length=100)
    body: Text = Field(min_length=1, max_length=2000)


class Disclaimer(ApiModel):
    version: DisclaimerVersion
    statements: list[DisclaimerStatement] = Field(min_length=1, max_length=20)


class DisclaimerAcceptanceRecord(ClientRecord):
    version: DisclaimerVersion
    accepted_at: Instant


class DisclaimerAcceptanceBatch(Batch[DisclaimerAcceptanceRecord]):
    pass
