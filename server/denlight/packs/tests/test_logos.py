from io import BytesIO

import pytest
from PIL import ExifTags, Image

from denlight.packs.logos import MAX_LOGO_BYTES
from tests.clients import create_client
from tests.images import encode_image


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


def put_logo(member, content):
    path = f"/packs/{member.pack_id}/logo"
    return create_client(member.user).put(path, content, content_type="application/octet-stream")


def download_logo(client, upload_response):
    return client.get(upload_response.json()["logoPath"]).getvalue()


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("PNG", "RGBA"), ("GIF", "P"), ("JPEG", "CMYK"), ("JPEG", "L"), ("WEBP", "RGB")],
)
def test_logo_is_stored_as_a_resized_png(client, leader, image_format, mode):
    response = put_logo(leader, encode_image((2048, 1024), image_format, mode))

    logo = Image.open(BytesIO(download_logo(client, response)))
    assert (logo.format, logo.size) == ("PNG", (512, 256))


def test_metadata_is_removed(client, leader):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Maria"

    response = put_logo(leader, encode_image(image_format="JPEG", exif=exif, icc_profile=b"icc"))

    assert Image.open(BytesIO(download_logo(client, response))).info == {}


def test_exif_orientation_is_applied(client, leader):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = put_logo(leader, encode_image((40, 20), "JPEG", exif=exif))

    assert Image.open(BytesIO(download_logo(client, response))).size == (20, 40)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("exif_length", [8, 12, 20])
def test_logo_with_truncated_exif_is_accepted(leader, exif_length):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(image_format="WEBP", exif=exif.tobytes()[:exif_length])

    assert put_logo(leader, content).status_code == 200


@pytest.mark.parametrize(("transparent_level", "expected_alpha"), [(0, 255), (0x4000, 0)])
def test_16_bit_gray_keeps_its_shade(client, leader, transparent_level, expected_alpha):
    content = encode_image(mode="I;16", color=0x4000, transparency=transparent_level)

    logo = Image.open(BytesIO(download_logo(client, put_logo(leader, content))))

    assert logo.getpixel((0, 0)) == (0x40, 0x40, 0x40, expected_alpha)


def test_logo_at_the_pixel_limit_is_accepted(leader):
    assert put_logo(leader, encode_image((5000, 5000), mode="1")).status_code == 200


def test_logo_at_the_byte_limit_is_accepted(leader):
    assert put_logo(leader, encode_image().ljust(MAX_LOGO_BYTES)).status_code == 200


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "logo_invalid", id="empty"),
        pytest.param(b"<svg></svg>", "logo_invalid", id="svg"),
        pytest.param(encode_image((900, 900))[:200], "logo_invalid", id="truncated"),
        pytest.param(encode_image().ljust(MAX_LOGO_BYTES + 1), "logo_too_large", id="bytes"),
        pytest.param(encode_image((5001, 5000), mode="1"), "logo_too_many_pixels", id="pixels"),
    ],
)
def test_rejected_upload_keeps_the_logo(leader, content, expected_code):
    logo_path = put_logo(leader, encode_image()).json()["logoPath"]

    assert put_logo(leader, content).json()["code"] == expected_code
    assert create_client(leader.user).get("/packs").json()[0]["pack"]["logoPath"] == logo_path


@pytest.mark.parametrize("path", ["/packs/{pack_id}/logo", "/packs/{pack_id}"])
def test_deletion_leaves_no_file(leader, media_directory, path, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        put_logo(leader, encode_image())
        put_logo(leader, encode_image())
        create_client(leader.user).delete(path.format(pack_id=leader.pack_id))

    assert list((media_directory / "logos").iterdir()) == []
