"""A stand-in for an OpenAI-compatible chat completions server. It listens on loopback only."""

import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Event


class ModelServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.request_bodies = []
        self.reply_content = ""
        self.reply_status = 200
        self.is_unresponsive = False
        self.shutdown_event = Event()

    def set_answer(self, answer, *, passages):
        self.reply_content = json.dumps({"answer": answer, "passages": passages})


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.request_bodies.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        if self.server.is_unresponsive:
            self.server.shutdown_event.wait()
            return
        message = {"role": "assistant", "content": self.server.reply_content}
        self.send_response(self.server.reply_status if self.path == "/v1/chat/completions" else 404)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps({"choices": [{"index": 0, "message": message}]}).encode())
