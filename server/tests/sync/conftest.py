import pytest


@pytest.fixture
def title(factory):
    return factory.create_title()
