"""Fills a development database through the server's own service and upload functions."""
