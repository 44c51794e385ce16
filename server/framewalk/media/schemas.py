from framewalk.schemas import ResponseModel


class UploadedMedia(ResponseModel):
    path: str
