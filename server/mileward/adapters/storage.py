import asyncio
from datetime import timedelta

import boto3
from botocore.config import Config
from botocore.exceptions import ClientError

from mileward.config import Settings

SIGNED_URL_LIFETIME = timedelta(minutes=15)


class ObjectStorage:
    """One S3-compatible bucket. boto3 blocks, so its network calls run in a thread."""

    def __init__(self, settings: Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=Config(
                signature_version="s3v4",
                s3={"addressing_style": "path"},
                # Several S3-compatible servers reject the checksum trailers that are the default.
                request_checksum_calculation="when_required",
                connect_timeout=5,
                read_timeout=10,
                retries={"total_max_attempts": 2},
            ),
        )

    async def put_object(self, key: str, content: bytes, content_type: str) -> None:
        await asyncio.to_thread(
            self._client.put_object,
            Bucket=self._bucket,
            Key=key,
            Body=content,
            ContentType=content_type,
        )

    async def delete_object(self, key: str) -> None:
        await asyncio.to_thread(self._client.delete_object, Bucket=self._bucket, Key=key)

    async def get_etag(self, key: str) -> str | None:
        """Return a tag that changes with the object's content, or None if `key` does not exist."""
        try:
            metadata = await asyncio.to_thread(
                self._client.head_object, Bucket=self._bucket, Key=key
            )
        except ClientError as error:
            if error.response["Error"]["Code"] == "404":
                return None
            raise
        etag: str = metadata["ETag"]
        return etag.strip('"')

    def sign_download_url(self, key: str) -> str:
        return self._sign_url("get_object", {"Key": key})

    def sign_upload_url(self, key: str, content_type: str) -> str:
        return self._sign_url("put_object", {"Key": key, "ContentType": content_type})

    def _sign_url(self, operation: str, parameters: dict[str, str]) -> str:
        url: str = self._client.generate_presigned_url(
            operation,
            Params={"Bucket": self._bucket, **parameters},
            ExpiresIn=int(SIGNED_URL_LIFETIME.total_seconds()),
        )
        return url
