"""One-call drawing primitives over reportlab's stateful canvas."""

from reportlab.lib.colors import Color
from reportlab.pdfgen.canvas import Canvas
from reportlab.pdfgen.pathobject import PDFPathObject

Point = tuple[float, float]
Bounds = tuple[float, float, float, float]

ROUND_LINE_STYLE = 1


def draw_rectangle(canvas: Canvas, color: Color, bounds: Bounds, radius: float = 0) -> None:
    """`bounds` is (left, bottom, width, height)."""
    canvas.setFillColor(color)
    canvas.roundRect(*bounds, radius, stroke=0, fill=1)


def draw_circle(canvas: Canvas, color: Color, center: Point, radius: float) -> None:
    canvas.setFillColor(color)
    canvas.circle(*center, radius, stroke=0, fill=1)


def draw_polygon(canvas: Canvas, color: Color, points: list[Point]) -> None:
    canvas.setFillColor(color)
    canvas.drawPath(create_path(canvas, points), stroke=0, fill=1)


def draw_line(canvas: Canvas, color: Color, points: list[Point], width: float) -> None:
    canvas.setStrokeColor(color)
    canvas.setLineWidth(width)
    canvas.setLineCap(ROUND_LINE_STYLE)
    canvas.setLineJoin(ROUND_LINE_STYLE)
    canvas.drawPath(create_path(canvas, points))


def create_path(canvas: Canvas, points: list[Point]) -> PDFPathObject:
    path = canvas.beginPath()
    path.moveTo(*points[0])
    for point in points[1:]:
        path.lineTo(*point)
    return path
