from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

from tests.support.s3 import DUMMY_CREDENTIAL, REGION


@pytest.fixture(scope="module")
def s3_endpoint_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield f"http://{host}:{port}"
    server.stop()


@pytest.fixture
def s3_bucket(s3_endpoint_url):
    bucket = uuid4().hex
    boto3.client(
        "s3",
        endpoint_url=s3_endpoint_url,
        region_name=REGION,
        aws_access_key_id=DUMMY_CREDENTIAL,
        aws_secret_access_key=DUMMY_CREDENTIAL,
    ).create_bucket(Bucket=bucket)
    return bucket
