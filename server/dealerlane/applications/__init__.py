"""Account applications from people who are not signed in."""
