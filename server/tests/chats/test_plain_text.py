import pytest

from lemma.chats.plain_text import convert_to_plain_text


@pytest.mark.parametrize(
    ("markdown", "expected"),
    [
        ("# Title\n\n- **bold** and [a link](https://example.org)", "Title bold and a link"),
        (r"So \(\frac{3}{4}\) of $$\sqrt{2}$$", "So 3/4 of √(2)"),
        ("Pens cost $3 and pads $12, so $2x=18$.", "Pens cost $3 and pads $12, so 2x=18."),
        ("7*8*9 = 504", "7*8*9 = 504"),
        ("Run `echo $a$b`", "Run echo $a$b"),
        ("Run ``echo `id` $a$b``", "Run echo `id` $a$b"),
        ("Dear Ms Keller,\nthank you", "Dear Ms Keller, thank you"),
        ("| a | b |\n| - | - |\n| 1 | 2 |", "a b 1 2"),
        (r"An incomplete $\frac{1$ formula", "An incomplete formula"),
    ],
)
def test_converts_markdown_to_plain_text(markdown, expected):
    assert convert_to_plain_text(markdown) == expected
