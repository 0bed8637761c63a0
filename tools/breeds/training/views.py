"""The square views of a photo that the network is shown."""

import io
import math
from random import Random

from PIL import Image, ImageEnhance, ImageFilter, ImageOps

SIDE = 224

# Phones, browsers and sharp each scale with a different filter.
FILTERS = [Image.NEAREST, Image.BILINEAR, Image.HAMMING, Image.BICUBIC, Image.LANCZOS]


def plain_view(photo: Image.Image) -> Image.Image:
    """The centre square, which is what the app shows the model."""
    return ImageOps.fit(photo, (SIDE, SIDE), Image.LANCZOS)


def varied_view(photo: Image.Image, random: Random) -> Image.Image:
    """Breeds and domestic cats come from different collections, whose colour and sharpness differ.
    Varying both keeps the head from leaning on them."""
    view = _reframe(photo, random)
    view = _relight(view, random)
    return _degrade(view, random)


def _reframe(photo, random):
    side = min(photo.size) * random.uniform(0.7, 1)
    left = random.uniform(0, photo.width - side)
    top = random.uniform(0, photo.height - side)
    view = photo.resize((SIDE, SIDE), random.choice(FILTERS), (left, top, left + side, top + side))
    return ImageOps.mirror(view) if random.random() < 0.5 else view


def _relight(view, random):
    for quality, reach in [
        (ImageEnhance.Brightness, 0.3),
        (ImageEnhance.Contrast, 0.25),
        (ImageEnhance.Color, 0.25),
    ]:
        view = quality(view).enhance(math.exp(random.uniform(-reach, reach)))
    return view


def _degrade(view, random):
    if random.random() < 0.5:
        view = view.filter(ImageFilter.GaussianBlur(random.uniform(0.3, 1.5)))
    else:
        view = ImageEnhance.Sharpness(view).enhance(random.uniform(1, 2))
    compressed = io.BytesIO()
    view.save(compressed, "JPEG", quality=random.randint(35, 95))
    return Image.open(compressed)
