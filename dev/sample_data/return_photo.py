"""Draws the sample return's photo: a touch panel with a cracked screen, on its carton."""

import math
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter

SIZE = (1600, 1200)
PANEL_BOX = (230, 220, 1370, 980)
SCREEN_BOX = (300, 290, 1300, 880)
IMPACT_POINT = (1130, 420)
CRACK_COUNT = 17


def draw_carton() -> Image.Image:
    carton = Image.new("RGB", SIZE, "#B98E5F")
    draw = ImageDraw.Draw(carton)
    for x in range(0, SIZE[0], 22):
        draw.line((x, 0, x, SIZE[1]), fill="#AD8254", width=7)
    draw.rectangle((0, 70, SIZE[0], 190), fill="#D2B07F")
    draw.rounded_rectangle([edge + 26 for edge in PANEL_BOX], radius=50, fill="#5E452B")
    return carton.filter(ImageFilter.GaussianBlur(9))


def draw_cracked_screen() -> Image.Image:
    gradient = Image.linear_gradient("L").resize(SIZE)
    screen = Image.composite(
        Image.new("RGB", SIZE, "#0B1017"), Image.new("RGB", SIZE, "#2C3A4C"), gradient
    )
    draw, random = ImageDraw.Draw(screen), Random(3)
    for crack_index in range(CRACK_COUNT):
        angle, (x, y) = math.tau * crack_index / CRACK_COUNT, IMPACT_POINT
        for segment_index in range(random.randint(4, 12)):
            angle, length = angle + random.uniform(-0.3, 0.3), random.randint(30, 95)
            end = (x + length * math.cos(angle), y + length * math.sin(angle))
            draw.line(((x, y), end), fill="#CFDBE8", width=max(1, 4 - segment_index // 2))
            x, y = end
    for radius in (24, 62, 110):
        draw.regular_polygon((IMPACT_POINT, radius), 7, rotation=radius, outline="#A9B9CB", width=2)
    return screen.crop(SCREEN_BOX)


def draw_damaged_panel() -> BytesIO:
    photo = draw_carton()
    draw = ImageDraw.Draw(photo)
    draw.rounded_rectangle(PANEL_BOX, radius=44, fill="#33373E", outline="#565C66", width=6)
    draw.circle((330, 930), 10, fill="#6C737E")
    photo.paste(draw_cracked_screen(), SCREEN_BOX[:2])
    output = BytesIO()
    photo.rotate(3, Image.Resampling.BICUBIC).crop((60, 45, 1540, 1155)).save(output, "JPEG")
    output.seek(0)
    return output
