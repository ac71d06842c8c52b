"""Simulated riders and couriers, who drive the demo through the portal's HTTP routes."""
