from io import BytesIO

from PIL import Image


def encode_image(size=(40, 20), image_format="PNG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()
