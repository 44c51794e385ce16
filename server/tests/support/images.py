from io import BytesIO

from PIL import Image


def create_jpeg(size=(32, 24), color="teal"):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, "JPEG")
    return output.getvalue()
