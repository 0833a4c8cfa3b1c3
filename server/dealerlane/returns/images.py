"""Re-encodes an uploaded image as an upright JPEG without metadata."""

import struct
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image

from dealerlane.core.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Decoding takes up to 16 bytes a pixel (WebP), so this limit is what bounds the memory.
MAX_MEGAPIXELS = 25
STORED_SIZE = (2048, 2048)
JPEG_QUALITY = 82
# Pillow's decoders report malformed data with any of these.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, struct.error)
# By EXIF orientation. `ImageOps.exif_transpose` rewrites the EXIF, and raises on a damaged tag.
TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def build_pixel_limit_error() -> InvalidInputError:
    message = f"photo exceeds max_megapixels={MAX_MEGAPIXELS}"
    return InvalidInputError("photoTooManyPixels", message, {"max": MAX_MEGAPIXELS}, field="photo")


def reduce_bit_depth(image: Image.Image) -> Image.Image:
    """Scale 16-bit greyscale to 8 bits: Pillow's own conversion clips it to white."""
    return image.point(lambda value: value / 256).convert("L") if image.mode == "I;16" else image


def decode_upright(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise build_pixel_limit_error()
        reduced = reduce_bit_depth(image)
        reduced.thumbnail(STORED_SIZE)
        transposition = TRANSPOSITIONS.get(image.getexif().get(ExifTags.Base.Orientation, 1))
        converted = reduced.convert("RGBA")
        return converted if transposition is None else converted.transpose(transposition)


def reencode_image(file: BinaryIO) -> bytes:
    """Blocks the calling thread."""
    try:
        image = decode_upright(file)
    except Image.DecompressionBombError as error:
        raise build_pixel_limit_error() from error
    except DECODING_ERRORS as error:
        message = f"photo is not a complete image in one of formats={ACCEPTED_FORMATS}"
        raise InvalidInputError("notAnImage", message, field="photo") from error

    # A new image carries over no EXIF, XMP or comment, and gives transparent areas a background.
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(image, mask=image)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
