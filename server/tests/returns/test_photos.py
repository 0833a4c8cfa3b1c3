from io import BytesIO

import pytest
from PIL import ExifTags, Image

from dealerlane.returns.photos import MAX_PHOTO_BYTES, UPLOAD_LIMIT
from tests.support.api import describe_error, get_field_error_code
from tests.support.processes import transfer_process, withdraw_process
from tests.support.returns import (
    encode_image,
    request_return,
    request_upload,
    submit_return,
    upload_photo,
)


def download_image(user, photo_path):
    return Image.open(BytesIO(user.request("GET", photo_path).content))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGBA")],
)
def test_large_image_is_stored_as_reduced_jpeg(dealer, image_format, mode):
    photo_path = upload_photo(dealer, encode_image((9000, 90), image_format, mode))

    image = download_image(dealer, photo_path)
    assert (image.format, image.width) == ("JPEG", 2048)


def test_rotated_photo_is_stored_upright(dealer):
    content = encode_image((40, 30), exif=build_exif(ExifTags.Base.Orientation, 6))

    assert download_image(dealer, upload_photo(dealer, content)).size == (30, 40)


def test_photo_with_damaged_exif_tag_is_accepted(dealer):
    exif = build_exif(ExifTags.Base.Orientation, 6)
    exif[ExifTags.Base.Artist] = "text"
    artist_tag, resolution_tag = b"\x01\x3b", b"\x01\x1a"
    content = encode_image(exif=exif.tobytes().replace(artist_tag, resolution_tag))

    assert download_image(dealer, upload_photo(dealer, content)).size == (30, 40)


def test_metadata_is_removed(dealer):
    exif = build_exif(ExifTags.Base.Artist, "private")
    content = encode_image(exif=exif, comment="private", xmp=b"private")

    assert b"private" not in dealer.request("GET", upload_photo(dealer, content)).content


def test_transparent_area_becomes_white(dealer):
    photo_path = upload_photo(dealer, encode_image(image_format="PNG", mode="RGBA"))

    assert download_image(dealer, photo_path).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", encode_image(image_format="TIFF"), encode_image((900, 900))[:2000]],
    ids=["empty", "pdf", "other format", "truncated"],
)
def test_file_that_is_not_usable_image_is_refused(dealer, content):
    assert get_field_error_code(request_upload(dealer, content), "photo") == "notAnImage"


@pytest.mark.parametrize("size", [(5001, 5000), (14_000, 14_000)])
def test_image_past_pixel_limit_is_refused(dealer, size):
    response = request_upload(dealer, encode_image(size, "PNG", "1"))

    assert get_field_error_code(response, "photo") == "photoTooManyPixels"


def test_file_at_byte_limit_is_accepted(dealer):
    assert request_upload(dealer, encode_image().ljust(MAX_PHOTO_BYTES)).status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_PHOTO_BYTES + 1, 2 * MAX_PHOTO_BYTES])
def test_file_past_byte_limit_is_refused(dealer, byte_count):
    response = request_upload(dealer, encode_image().ljust(byte_count))

    assert describe_error(response) == (413, "bodyTooLarge")


def test_uploads_are_rate_limited(dealer):
    for _ in range(UPLOAD_LIMIT.max_attempt_count):
        request_upload(dealer, b"")

    assert describe_error(request_upload(dealer, encode_image())) == (429, "rateLimited")


def test_photo_may_not_be_cached(dealer):
    assert dealer.request("GET", upload_photo(dealer)).headers["cache-control"] == "no-store"


def test_photo_needs_session(api, dealer):
    assert api.request("GET", upload_photo(dealer)).status_code == 401


def test_unattached_photo_is_visible_to_uploader_only(company, dealer):
    assert company.admin.request("GET", upload_photo(dealer)).status_code == 404


def test_attached_photo_is_visible_within_scope(warehouse, dealer, shipment):
    record = submit_return(dealer, shipment, 1, photoPath=upload_photo(dealer))

    assert warehouse.request("GET", record["photoPath"]).status_code == 200


def test_photo_of_other_dealer_is_not_found(company, dealer, shipment):
    record = submit_return(dealer, shipment, 1, photoPath=upload_photo(dealer))

    assert company.create_dealer().request("GET", record["photoPath"]).status_code == 404


def test_staff_without_return_permission_cannot_see_photo(company, dealer, shipment):
    record = submit_return(dealer, shipment, 1, photoPath=upload_photo(dealer))

    assert company.create_user("finance").request("GET", record["photoPath"]).status_code == 404


def test_reviewer_outside_scope_sees_photo(company, dealer, shipment):
    record = submit_return(dealer, shipment, 1, photoPath=upload_photo(dealer))
    reviewer = company.create_user("salesperson", permissions=["process.review"])

    transfer_process(company.salesperson, record, reviewer)

    assert reviewer.request("GET", record["photoPath"]).status_code == 200


def test_photo_of_other_user_cannot_be_attached(company, dealer, shipment):
    photo_path = upload_photo(company.create_dealer())

    response = request_return(dealer, shipment, 1, photoPath=photo_path)

    assert get_field_error_code(response, "photoPath") == "notFound"


def test_photo_path_outside_photos_is_refused(dealer, shipment):
    response = request_return(dealer, shipment, 1, photoPath="/auth/me")

    assert get_field_error_code(response, "photoPath") == "invalid"


def test_reopened_request_can_reuse_photo(dealer, shipment):
    photo_path = upload_photo(dealer)
    withdraw_process(dealer, submit_return(dealer, shipment, 1, photoPath=photo_path))

    assert submit_return(dealer, shipment, 2, photoPath=photo_path)["photoPath"] == photo_path
