from framewalk.media.disk_storage import DiskMediaStorage
from framewalk.media.storage import MediaStorage


async def move_files(source: DiskMediaStorage, target: MediaStorage) -> int:
    """Return the file count. A file leaves `source` only once `target` has it."""
    file_count = 0
    for key in source.iterate_keys():
        if (content := await source.read_file(key)) is not None:
            await target.write_file(key, content)
            await source.delete_files([key])
            file_count += 1
    return file_count
