import pytest

from tests.support.rewards import create_reward, create_user_with_points


@pytest.fixture
def reader(factory):
    return create_user_with_points(factory, 60)


@pytest.fixture
def reward(factory):
    return create_reward(factory, cost=50, stock=3)
