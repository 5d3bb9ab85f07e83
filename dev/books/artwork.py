"""Cover illustrations. Each fills 360 x 300 points, with the origin at the bottom left."""

import math
from itertools import product
from typing import NamedTuple

from reportlab.lib.colors import Color
from reportlab.pdfgen.canvas import Canvas

from dev.books.shapes import Point, draw_circle, draw_line, draw_polygon, draw_rectangle

# The raised dots of the braille letters v, o, t and e.
BRAILLE_CELLS = [{1, 2, 3, 6}, {1, 3, 5}, {2, 3, 4, 5}, {1, 5}]


class Palette(NamedTuple):
    background: Color
    foreground: Color
    accent: Color
    muted: Color


def draw_check_mark(canvas: Canvas, color: Color, center: Point, size: float) -> None:
    x, y = center
    points = [(x - size, y), (x - size * 0.3, y - size * 0.7), (x + size, y + size * 0.7)]
    draw_line(canvas, color, points, size * 0.42)


def draw_tally(canvas: Canvas, palette: Palette) -> None:
    for row, column in product(range(3), range(3)):
        left, bottom = 44 + column * 106, 222 - row * 92
        is_counted = row * 3 + column < 7
        color = palette.foreground if is_counted else palette.muted
        for x in range(left, left + 80, 20):
            draw_line(canvas, color, [(x, bottom), (x, bottom + 60)], 8)
        if is_counted:
            points = [(left - 9, bottom + 12), (left + 69, bottom + 48)]
            draw_line(canvas, palette.accent, points, 9)


def draw_columns(canvas: Canvas, palette: Palette) -> None:
    draw_circle(canvas, palette.muted, (180, 130), 190)
    draw_polygon(canvas, palette.accent, [(44, 212), (180, 286), (316, 212)])
    draw_circle(canvas, palette.background, (180, 241), 13)
    draw_rectangle(canvas, palette.foreground, (56, 188, 248, 16))
    for left in range(72, 280, 62):
        draw_rectangle(canvas, palette.foreground, (left, 62, 30, 118))
    for index in range(3):
        inset = 16 + index * 20
        draw_rectangle(canvas, palette.foreground, (inset, index * 20, 360 - 2 * inset, 14))


def draw_shield(canvas: Canvas, palette: Palette) -> None:
    for degrees in range(0, 360, 15):
        x, y = math.cos(math.radians(degrees)), math.sin(math.radians(degrees))
        draw_line(canvas, palette.muted, [(180, 170), (180 + 150 * x, 170 + 150 * y)], 9)
    draw_circle(canvas, palette.background, (180, 170), 118)
    for direction, color in ((-1, palette.foreground), (1, palette.accent)):
        outline = [(0, 266), (78, 238), (78, 156), (54, 106), (0, 68)]
        draw_polygon(canvas, color, [(180 + direction * x, y) for x, y in outline])
    draw_check_mark(canvas, palette.background, (180, 174), 38)


def draw_parliament(canvas: Canvas, palette: Palette) -> None:
    for radius, seat_count in ((78, 7), (118, 10), (158, 13), (198, 16), (238, 19)):
        for index in range(seat_count):
            angle = math.pi * index / (seat_count - 1)
            center = (180 + radius * math.cos(angle), 52 + radius * math.sin(angle))
            color = palette.accent if (index + seat_count) % 3 == 0 else palette.foreground
            draw_circle(canvas, color, center, 14)
    draw_circle(canvas, palette.accent, (180, 62), 28)


def draw_coins(canvas: Canvas, palette: Palette) -> None:
    for column, coin_count in enumerate((3, 6, 9, 13)):
        color = palette.accent if column == 3 else palette.foreground
        for index in range(coin_count):
            left = 30 + column * 77 + (index * 5) % 7
            draw_rectangle(canvas, color, (left, 32 + index * 22, 64, 16), 8)
    draw_circle(canvas, palette.accent, (90, 250), 54)
    draw_circle(canvas, palette.background, (90, 250), 44)
    draw_check_mark(canvas, palette.accent, (90, 250), 22)


def draw_steps(canvas: Canvas, palette: Palette) -> None:
    draw_circle(canvas, palette.accent, (262, 226), 84)
    for index in range(6):
        draw_rectangle(canvas, palette.foreground, (index * 42, index * 30, 360, 24))
    draw_rectangle(canvas, palette.foreground, (228, 180, 68, 52), 4)
    draw_rectangle(canvas, palette.background, (245, 236, 34, 42), 3)
    draw_check_mark(canvas, palette.foreground, (262, 257), 9)


def draw_braille(canvas: Canvas, palette: Palette) -> None:
    for index, raised_dots in enumerate(BRAILLE_CELLS):
        left, top = 32 + index % 2 * 152, 312 - index // 2 * 144
        draw_rectangle(canvas, palette.muted, (left, top - 136, 144, 136), 16)
        raised_color = palette.accent if index in (0, 3) else palette.foreground
        for column, row in product(range(2), range(3)):
            center = (left + 50 + column * 44, top - 30 - row * 38)
            if column * 3 + row + 1 in raised_dots:
                draw_circle(canvas, raised_color, center, 16)
            else:
                draw_circle(canvas, palette.background, center, 6)


def draw_ballot_box(canvas: Canvas, palette: Palette) -> None:
    draw_circle(canvas, palette.muted, (180, 150), 160)
    draw_polygon(canvas, palette.accent, [(112, 140), (222, 120), (250, 272), (140, 292)])
    draw_check_mark(canvas, palette.foreground, (184, 218), 28)
    draw_rectangle(canvas, palette.foreground, (48, 118, 264, 30), 8)
    draw_rectangle(canvas, palette.foreground, (66, 0, 228, 110))
    draw_rectangle(canvas, palette.background, (140, 50, 80, 16), 8)


def draw_street(canvas: Canvas, palette: Palette) -> None:
    draw_circle(canvas, palette.accent, (278, 268), 44)
    for index, floor_count in enumerate((3, 5, 2, 4)):
        left, height = 14 + index * 84, 24 + floor_count * 42
        outline = [(0, 0), (0, height), (40, height + 38), (80, height), (80, 0)]
        draw_polygon(canvas, palette.foreground, [(left + x, y) for x, y in outline])
        for floor, column in product(range(floor_count), range(2)):
            color = palette.accent if (floor + column + index) % 3 == 0 else palette.background
            draw_rectangle(canvas, color, (left + 15 + column * 32, 24 + floor * 42, 18, 26), 2)


def draw_magnifier(canvas: Canvas, palette: Palette) -> None:
    for index, length in enumerate((170, 288, 250, 288, 210, 288, 264, 288)):
        y = 44 + index * 34
        draw_line(canvas, palette.muted, [(36, y), (36 + length, y)], 12)
    draw_line(canvas, palette.accent, [(200, 150), (300, 50)], 28)
    draw_circle(canvas, palette.accent, (160, 190), 92)
    draw_circle(canvas, palette.foreground, (160, 190), 74)
    draw_check_mark(canvas, palette.background, (160, 190), 36)


def draw_pencils(canvas: Canvas, palette: Palette) -> None:
    for index, height in enumerate((120, 190, 150, 240, 170, 110)):
        left = 32 + index * 51
        color = palette.accent if index == 3 else palette.foreground
        tip = (left + 20, height + 58)
        draw_rectangle(canvas, color, (left, 0, 40, height))
        draw_line(canvas, palette.background, [(left + 20, 0), (left + 20, height - 16)], 2)
        draw_polygon(canvas, palette.muted, [(left, height + 4), tip, (left + 40, height + 4)])
        draw_polygon(canvas, color, [(left + 12, height + 36), tip, (left + 28, height + 36)])


def draw_speech_bubbles(canvas: Canvas, palette: Palette) -> None:
    draw_polygon(canvas, palette.foreground, [(60, 190), (60, 146), (110, 190)])
    draw_polygon(canvas, palette.accent, [(300, 66), (300, 22), (250, 66)])
    for color, left, bottom in ((palette.foreground, 32, 180), (palette.accent, 118, 56)):
        draw_rectangle(canvas, color, (left, bottom, 210, 112), 26)
        for index, length in enumerate((90, 146, 146)):
            y = bottom + 30 + index * 26
            draw_line(canvas, palette.background, [(left + 32, y), (left + 32 + length, y)], 9)


ARTWORK_FUNCTIONS = {
    "ballot_box": draw_ballot_box,
    "braille": draw_braille,
    "coins": draw_coins,
    "columns": draw_columns,
    "magnifier": draw_magnifier,
    "parliament": draw_parliament,
    "pencils": draw_pencils,
    "shield": draw_shield,
    "speech_bubbles": draw_speech_bubbles,
    "steps": draw_steps,
    "street": draw_street,
    "tally": draw_tally,
}
