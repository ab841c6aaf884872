from sqlmodel import Field, SQLModel


class FeatureFlag(SQLModel, table=True):
    """A flag without a row is off."""

    __tablename__ = "feature_flag"

    name: str = Field(primary_key=True)
    is_enabled: bool
