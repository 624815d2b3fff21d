import pytest

from lemma.chats.plain_text import MAX_PARSED_LENGTH, convert_to_plain_text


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
        ("Speeds:\n\nx | y\n--|:-:\n- | $|v|$\n\nP(A | B)", "Speeds: x y - |v| P(A | B)"),
        ("So $f''(x) = 2$", "So f''(x) = 2"),
        ("An open fence\n```python\narea = a*b", "An open fence area = a*b"),
        (r"An incomplete $\frac{1$ formula", "An incomplete formula"),
    ],
)
def test_converts_markdown_to_plain_text(markdown, expected):
    assert convert_to_plain_text(markdown) == expected


def test_converts_a_table_whose_rows_are_shorter_than_its_header():
    table = "| a " * 300 + "|\n" + "| - " * 300 + "|\n" + "| 1 |\n" * 300

    assert convert_to_plain_text(table).split() == ["a"] * 300 + ["1"] * 300


def test_keeps_lines_beyond_the_parsed_length_with_their_markup():
    long_word = "x" * MAX_PARSED_LENGTH

    text = convert_to_plain_text(f"**First**\n{long_word}\n**Last**")

    assert text == f"First {long_word} **Last**"
