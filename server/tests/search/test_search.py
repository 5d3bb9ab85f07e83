import pytest

from civic_shelf.search import index
from tests.support.books import build_epub, build_pdf
from tests.support.library import publish_title, store_text, upload_book
from tests.support.responses import get_error, list_items


@pytest.fixture
def add_book(context):
    def publish_with_text(*page_texts, **fields):
        title = publish_title(context, **fields)
        store_text(context, title, page_texts)
        return title

    return publish_with_text


def find_titles(client, query, **parameters):
    results = list_items(client, "/search", query=query, **parameters)
    return [result["title"]["title"] for result in results]


def find_passages(client, query):
    results = list_items(client, "/search", query=query)
    return [passage for result in results for passage in result["passages"]]


def find_marked_words(client, query):
    return [
        passage["text"][match["start"] : match["end"]]
        for passage in find_passages(client, query)
        for match in passage["matches"]
    ]


@pytest.mark.parametrize(
    ("text", "query", "expected"),
    [
        ("Une ÉLECTION libre.", "election", ["ÉLECTION"]),
        ("A free election.", "ÉLECTION", ["election"]),
        ("Voters vote; some devote.", "vote", ["vote"]),
        ("The ballot is secret.", "what is a secret ballot?", ["ballot", "secret"]),
        ("The ballot is secret.", "ballot recount", []),
        ("The ballot is secret.", "the", []),
        ("Fear the rule, of the few.", '"rule of the few"', ["rule, of the few"]),
        ("The rule of a few.", "\u201crule of the few\u201d", []),
        ("On self-government.", "self-government", ["self-government"]),
        ("The voter\u2019s right.", "voter's", ["voter\u2019s"]),
        ("Vote near home.", 'vote* AND -(NEAR) ^"home', ["Vote", "near", "home"]),
        ("Vote near home.", "'; DROP TABLE titles; --\0", []),
        ("国民は選挙権を持つ。", "選挙", ["選挙"]),
        ("国民は選挙権を持つ。", "挙選", []),
        ("สิทธิเลือกตั้งของประชาชน", "เลือกตั้ง", ["เลือกตั้ง"]),
        ("हर नागरिक मतदान करता है", "मतदान", ["मतदान"]),
        ("Свободные ВЫБОРЫ", "выборы", ["ВЫБОРЫ"]),
    ],
)
def test_marks_the_matching_words(add_book, reader_client, text, query, expected):
    add_book(text)

    assert find_marked_words(reader_client, query) == expected


@pytest.mark.parametrize(
    ("book", "expected"),
    [
        (build_epub(["<p>Intro</p>", "<h1>Two</h1><p>A recount.</p>"]), "epubcfi(/6/4!/4/4)"),
        (build_pdf(["Intro", "A recount."]), "2"),
    ],
    ids=["epub", "pdf"],
)
def test_locates_a_passage_of_an_uploaded_book(context, librarian_client, book, expected):
    upload_book(librarian_client, publish_title(context).id, book)

    (passage,) = find_passages(librarian_client, "recount")

    assert (passage["text"], passage["locator"]) == ("A recount.", expected)


def test_ranks_titles_by_their_share_of_matching_pages(add_book, reader_client):
    add_book("A recount.", "Other.", "Other.", title="Once")
    add_book("A recount.", "A recount.", "A recount.", title="Throughout")
    add_book("A recount.", "A recount.", "Other.", title="Twice")

    assert find_titles(reader_client, "recount", limit=2) == ["Throughout", "Twice", "Once"]


def test_ranks_the_densest_page_first(add_book, reader_client):
    add_book(*["One recount among many other words."] * 5, "Recount after recount.", "Other.")

    assert find_passages(reader_client, "recount")[0]["locator"] == "6.0"


def test_shows_at_most_three_passages_of_200_characters(add_book, reader_client):
    add_book(*["\n\n".join(["A long sentence about the recount. " * 20] * 4)] * 4)

    lengths = [len(passage["text"]) for passage in find_passages(reader_client, "recount")]

    assert len(lengths) == 3
    assert max(lengths) <= 200


def test_omits_inactive_titles(add_book, reader_client):
    add_book("A recount.", active=False)

    assert find_titles(reader_client, "recount") == []


def test_replaced_text_is_no_longer_found(context, add_book, reader_client):
    title = add_book("A recount.", title="Guide")

    store_text(context, title, ["An audit."])

    assert find_titles(reader_client, "recount") == []
    assert find_titles(reader_client, "audit") == ["Guide"]


def test_rebuild_command_refills_the_index(add_book, database, run_command, reader_client):
    add_book("", "A recount.", title="Guide")
    with database.begin_write() as session:
        index.remove_all_pages(session)

    result = run_command("rebuild-search-index")

    assert result.exit_code == 0
    assert find_titles(reader_client, "recount") == ["Guide"]


def test_text_can_be_replaced_during_a_rebuild(context, add_book, database, reader_client):
    title = add_book("A recount.", title="Guide")
    with database.begin_write() as session:
        index.remove_all_pages(session)

    store_text(context, title, ["Another recount."])

    assert find_titles(reader_client, "recount") == ["Guide"]


def test_refuses_the_61st_search_in_a_minute(reader_client):
    for _ in range(60):
        reader_client.get("/search?query=a").raise_for_status()

    assert get_error(reader_client.get("/search?query=a")) == (429, "rate_limited")


@pytest.mark.parametrize(
    "parameters",
    [{}, {"query": "a" * 201}, {"query": f'"{"a " * 41}"'}, {"query": "vote", "cursor": "-1"}],
)
def test_refuses_invalid_parameters(reader_client, parameters):
    assert get_error(reader_client.get("/search", params=parameters)) == (422, "validation_error")
