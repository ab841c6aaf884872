"""Version 1 of the disclaimer. The app bundles the same text, for a first drive without signal."""

from mileward.disclaimers.schemas import Disclaimer, DisclaimerStatement

FIRST_DISCLAIMER = Disclaimer(
    version="1",
    statements=[
        DisclaimerStatement(
            title="Use it at your own risk",
            body="Route Risk is a preview and may change or end at any time.",
        ),
        DisclaimerStatement(
            title="Alerts may be wrong",
            body="They come from past crashes. They can be late, missing or out of date.",
        ),
        DisclaimerStatement(
            title="It is only an aid",
            body="It does not replace signs, signals or your own judgment.",
        ),
        DisclaimerStatement(
            title="Safe driving is your duty",
            body="Keep your eyes on the road and follow the law at all times.",
        ),
    ],
)
