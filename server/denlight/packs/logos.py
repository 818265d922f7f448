from collections.abc import Mapping
from contextlib import suppress
from functools import partial
from io import BytesIO
from typing import IO, Any
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.db import transaction
from PIL import Image, ImageOps
from rest_framework.parsers import BaseParser

from denlight.common.errors import ApiError
from denlight.common.limits import MAX_LOGO_BYTES
from denlight.packs.access import lock_pack
from denlight.packs.models import Pack
from denlight.packs.realtime import PackTopic, publish_pack_change

MAX_LOGO_PIXELS = 25_000_000
LOGO_FORMATS = ("GIF", "JPEG", "PNG", "WEBP")
STORED_LOGO_SIZE = (512, 512)


class LogoParser(BaseParser):
    """Reads the request body as image bytes, up to MAX_LOGO_BYTES."""

    media_type = "application/octet-stream"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        content = stream.read(MAX_LOGO_BYTES + 1)
        if len(content) > MAX_LOGO_BYTES:
            raise ApiError(413, "logo_too_large", f"The logo exceeds {MAX_LOGO_BYTES} bytes.")
        return content


def replace_logo(*, pack_id: UUID, content: bytes) -> Pack:
    logo_file = ContentFile(_convert_to_png(content))
    with transaction.atomic():
        pack = remove_logo(pack_id=pack_id)
        # A new random name makes the public URL unguessable and its content immutable.
        pack.logo.save(f"{uuid4()}.png", logo_file)
    return pack


@transaction.atomic
def remove_logo(*, pack_id: UUID) -> Pack:
    pack = lock_pack(pack_id)
    delete_logo_on_commit(pack)
    pack.logo = ""
    pack.save(update_fields=["logo"])
    publish_pack_change(pack.id, PackTopic.MEMBERS)
    return pack


def delete_logo_on_commit(pack: Pack) -> None:
    if pack.logo.name:
        transaction.on_commit(partial(pack.logo.storage.delete, pack.logo.name))


def _convert_to_png(content: bytes) -> bytes:
    """Returns an upright PNG within STORED_LOGO_SIZE that has none of the source's metadata."""
    logo = _decode_image(content)
    logo.thumbnail(STORED_LOGO_SIZE)
    logo.info.clear()
    output = BytesIO()
    logo.save(output, "PNG")
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=LOGO_FORMATS) as image:
            if image.width * image.height > MAX_LOGO_PIXELS:
                raise Image.DecompressionBombError
            image.draft(None, STORED_LOGO_SIZE)
            image.load()
            # Corrupt EXIF raises many types of error, and the pixels are usable without it.
            with suppress(Exception):
                ImageOps.exif_transpose(image, in_place=True)
            return (_scale_to_8_bits(image) if image.mode == "I;16" else image).convert("RGBA")
    except Image.DecompressionBombError as error:
        message = f"The logo exceeds {MAX_LOGO_PIXELS} pixels."
        raise ApiError(413, "logo_too_many_pixels", message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = f"The logo is not a readable image in one of {LOGO_FORMATS}."
        raise ApiError(400, "logo_invalid", message) from error


def _scale_to_8_bits(image: Image.Image) -> Image.Image:
    """Pillow's own conversion clips 16-bit gray levels at 255."""
    scaled_image = image.point(lambda level: level / 256)
    if "transparency" in scaled_image.info:
        scaled_image.info["transparency"] //= 256
    return scaled_image
