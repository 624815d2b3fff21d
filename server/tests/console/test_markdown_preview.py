import pytest


@pytest.fixture
def render_preview(browser):
    return lambda body: browser.submit("/console/help/preview", body=body).text


@pytest.mark.parametrize(
    "source", [r"$\frac{3}{4}$", r"\(\frac34\)", r"\[\frac34\]", "$$\n\\frac34\n=\n1\n$$"]
)
def test_typesets_formulas(render_preview, source):
    assert "<mfrac>" in render_preview(f"So {source}.")


@pytest.mark.parametrize("text", ["Pens cost $3 and pads $12.", "7*8*9 = 504"])
def test_keeps_prices_and_multiplication_signs(render_preview, text):
    assert render_preview(text) == f"<p>{text}</p>\n"


def test_keeps_delimiters_in_code(render_preview):
    assert "<code>$x$</code>" in render_preview("Type `$x$`.")


def test_shows_a_malformed_formula_as_source(render_preview):
    assert "<code>x^</code>" in render_preview("$x^$")


@pytest.mark.parametrize(
    "source",
    [
        "<script>alert(1)</script>",
        r"$\text{<script>alert(1)</script>}$",
        r"$\text{&lt;script&gt;}$",
        r"$\href{javascript:alert(1)}{x} \style{color:red}{y}$",
        "[link](javascript:alert(1)) [link](/console/logout)",
        "![<script>](https://example.invalid/pixel.png)",
        "| a |\n| -: |\n| 1 |",
    ],
)
def test_emits_no_script_image_style_or_unsafe_link(render_preview, source):
    page = render_preview(source)

    assert [markup for markup in ("<script", "<img", "href=", "style=") if markup in page] == []


def test_keeps_web_links(render_preview):
    assert 'href="https://example.invalid"' in render_preview("[site](https://example.invalid)")
