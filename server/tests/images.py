from io import BytesIO

from PIL import Image


def encode_image(size=(40, 20), image_format="PNG", mode="RGB", color=0, **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()
