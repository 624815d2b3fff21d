"""Draws the stand-in's image: a labelled landscape whose shapes and colours follow the prompt."""

import math
import textwrap
from random import Random

from PIL import Image, ImageDraw, ImageFont, ImageOps

from dev.settings import REPOSITORY_ROOT

FONT_PATH = REPOSITORY_ROOT / "assets" / "fonts" / "Inter-SemiBold.ttf"
LABEL = "SAMPLE IMAGE FROM THE STAND-IN MODEL"
RIDGE_COUNT = 5
# Pillow draws shapes without antialiasing, so they are drawn large and scaled down.
SUPERSAMPLING = 2


def draw_sample_image(prompt: str, width: int, height: int) -> Image.Image:
    random = Random(prompt)
    hue = random.randrange(360)
    gradient = Image.linear_gradient("L").resize((width * SUPERSAMPLING, height * SUPERSAMPLING))
    sky_colors = f"hsl({hue}, 55%, 42%)", f"hsl({(hue + 70) % 360}, 95%, 88%)"
    image = ImageOps.colorize(gradient, *sky_colors, whitepoint=150)
    _draw_sun(image, random)
    for ridge_index in range(RIDGE_COUNT):
        _draw_ridge(image, random, hue, depth=ridge_index / (RIDGE_COUNT - 1))
    image = image.reduce(SUPERSAMPLING)
    _draw_caption(image, prompt)
    return image


def _draw_sun(image: Image.Image, random: Random) -> None:
    center = image.width * random.uniform(0.2, 0.8), image.height * random.uniform(0.2, 0.35)
    radius = image.width * random.uniform(0.07, 0.12)
    ImageDraw.Draw(image).circle(center, radius, fill="ivory")


def _draw_ridge(image: Image.Image, random: Random, hue: int, depth: float) -> None:
    """`depth` runs from 0 for the farthest ridge to 1 for the nearest."""
    waves = [(random.uniform(3, 7) * octave, random.uniform(0, math.tau)) for octave in (1, 2.5)]

    def get_height(position: float) -> float:
        offset = sum(math.sin(position * rate + phase) * 0.16 / rate for rate, phase in waves)
        return image.height * (0.46 + 0.28 * depth + offset)

    outline = [(x, get_height(x / image.width)) for x in range(0, image.width + 8, 8)]
    corners = [image.size, (0, image.height)]
    color = f"hsl({hue}, 38%, {round(62 - 50 * depth)}%)"
    ImageDraw.Draw(image).polygon([*outline, *corners], fill=color)


def _draw_caption(image: Image.Image, prompt: str) -> None:
    draw = ImageDraw.Draw(image)
    left = image.width * 0.06
    label_font = ImageFont.truetype(FONT_PATH, image.width * 0.03)
    prompt_font = ImageFont.truetype(FONT_PATH, image.width * 0.048)
    draw.text((left, image.height * 0.84), LABEL, font=label_font, fill="lightgray")
    caption = textwrap.shorten(prompt, width=34, placeholder="…")
    draw.text((left, image.height * 0.885), caption, font=prompt_font, fill="white")
