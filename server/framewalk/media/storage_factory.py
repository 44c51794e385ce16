from framewalk.media.disk_storage import DiskMediaStorage
from framewalk.media.storage import MediaStorage
from framewalk.settings import MediaSettings


def create_media_storage(settings: MediaSettings) -> MediaStorage:
    if settings.s3 is None:
        return DiskMediaStorage(settings.media_directory)
    # Importing boto3 costs start-up time and memory that a disk deployment does not need.
    from framewalk.media.s3_storage import S3MediaStorage

    return S3MediaStorage(settings.s3)
