"""A webhook endpoint that points at a receiver on loopback, and shortcuts to its API."""

import json
import socket
from dataclasses import dataclass

import httpx

from dev.webhook_receiver import Answer, Hook


def create_fake_resolver(addresses_by_host):
    async def resolve_host(host):
        if host not in addresses_by_host:
            raise socket.gaierror(socket.EAI_NONAME, "Name or service not known")
        return addresses_by_host[host]

    return resolve_host


@dataclass
class Webhook:
    client: httpx.AsyncClient
    id: str
    secret: str
    hook: Hook

    @property
    def path(self):
        return f"/webhooks/{self.id}"

    def set_answer(self, **fields):
        self.hook.answer = Answer(**fields)

    def get_received_events(self):
        return [json.loads(request.body) for request in self.hook.requests]

    def get_received_types(self):
        return [event["type"] for event in self.get_received_events()]

    async def get_endpoint(self):
        return (await self.client.get(self.path)).raise_for_status().json()

    async def update_endpoint(self, **fields):
        return (await self.client.patch(self.path, json=fields)).raise_for_status().json()

    async def list_attempts(self, **query):
        response = await self.client.get(f"{self.path}/attempts", params=query)
        return response.raise_for_status().json()["items"]

    async def post_action(self, action, **body):
        response = await self.client.post(f"{self.path}/{action}", json=body or None)
        return response.raise_for_status().json()
