"""A loopback HTTP server with Google's and Apple's key and token endpoints."""

import hashlib
import json
import time
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

CLIENT_ID = "com.denlight.app"
NONCE = "test-nonce"
ISSUERS = {"google": "https://accounts.google.com", "apple": "https://appleid.apple.com"}


def generate_signing_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def generate_apple_client_key():
    key = ec.generate_private_key(ec.SECP256R1())
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


class IdentityProvider(ThreadingHTTPServer):
    key_id = "test-key"
    signing_key = generate_signing_key()
    # The `error` of a 400 response to each posted form.
    form_error = None

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.download_count = 0
        self.posted_forms = []

    def sign_token(self, provider, signing_key=None, **overrides):
        now = int(time.time())
        claims = {
            "iss": ISSUERS[provider],
            "aud": CLIENT_ID,
            "sub": "subject-1",
            "iat": now,
            "jti": str(uuid4()),
            "exp": now + 600,
            "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
            **overrides,
        }
        key = jwt.Key.load(signing_key or self.signing_key, "RS256")
        return jwt.encode(claims, key, "RS256", {"kid": self.key_id})


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.download_count += 1
        public_key = self.server.signing_key.public_key()
        if self.path == "/certs":
            pem = public_key.public_bytes(
                serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
            )
            self.send_json({self.server.key_id: pem.decode()})
        elif self.path == "/keys":
            jwk = jwt.algorithms.RSAAlgorithm.to_jwk(public_key, as_dict=True)
            self.send_json({"keys": [{**jwk, "kid": self.server.key_id, "use": "sig"}]})
        else:
            self.send_error(503)

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.posted_forms.append((self.path, dict(parse_qsl(body))))
        if self.server.form_error:
            self.send_json({"error": self.server.form_error}, status=400)
        else:
            self.send_json({"refresh_token": "apple-refresh-token"})

    def send_json(self, body, status=200):
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())
