from framewalk.settings import S3Settings

REGION = "us-east-1"
DUMMY_CREDENTIAL = "dummy"


def build_s3_settings(endpoint_url, bucket):
    return S3Settings(
        bucket=bucket,
        endpoint_url=endpoint_url,
        region=REGION,
        access_key_id=DUMMY_CREDENTIAL,
        secret_access_key=DUMMY_CREDENTIAL,
    )
