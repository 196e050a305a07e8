{% extends "card_page.html" %}
