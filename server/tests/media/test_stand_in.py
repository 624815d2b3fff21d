from PIL import Image, ImageDraw, ImageFont

from dev.model_server.ocr import read_photo_text
from dev.model_server.sample_images import FONT_PATH, draw_sample_image
from tests.media.helpers import encode_image


def test_reads_printed_equation():
    photo = Image.new("RGB", (900, 300), "white")
    font = ImageFont.truetype(FONT_PATH, 90)
    ImageDraw.Draw(photo).text((80, 90), "3x − 4 = 11", fill="black", font=font)

    assert read_photo_text(encode_image(photo)).replace(" ", "") == "3x-4=11"


def test_reads_nothing_from_blank_photo():
    assert read_photo_text(encode_image(Image.new("RGB", (300, 200), "gray"))) == ""


def test_draws_different_image_for_each_prompt():
    sky_colors = {draw_sample_image(text, 64, 64).getpixel((0, 0)) for text in ("fox", "owl")}

    assert len(sky_colors) == 2
