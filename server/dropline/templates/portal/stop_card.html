<template id="stop-card">
  <article class="card stop">
    <div class="row stop-header">
      <div class="row grow chips">
        <span class="reference" data-text="reference"></span>
        <span class="chip" data-tone="warning" data-text="cash"></span>
      </div>
      <span class="chip status" data-text="status"></span>
    </div>

    <div class="row place" data-if="beforePickup">
      <span class="disc" data-tone="neutral">{{ icon("store") }}</span>
      <div class="grow">
        <p class="caption" data-text="pickupCaption"></p>
        <strong data-text="pickupName"></strong>
        <p class="muted" data-text="pickupAddress"></p>
      </div>
    </div>
    <div class="row place">
      <span class="disc" data-tone="success">{{ icon("map-pin") }}</span>
      <div class="grow">
        <p class="caption">
          <span data-text="dropCaption"></span> <span class="late" data-text="lateness"></span>
        </p>
        <strong data-text="customerName"></strong>
        <p class="muted" data-text="dropAddress"></p>
      </div>
    </div>

    <p class="row parcel muted">
      {{ icon("package", 16) }} <span class="grow" data-text="parcel"></span>
    </p>

    <div class="links">
      <a class="button outline" data-link="navigate">{{ icon("navigation", 16) }} Navigate</a>
      <a class="button outline" data-link="call">
        {{ icon("phone", 16) }} <span data-text="callLabel"></span>
      </a>
    </div>

    <div class="actions">
      <button class="button secondary" type="button" data-action="decline" data-if="canDecline">
        Decline
      </button>
      <button class="button" type="button" data-action="pickUp" data-if="beforePickup">
        {{ icon("package-check") }} Picked up
      </button>
      <button class="button" type="button" data-action="depart" data-if="pickedUp">
        {{ icon("bike") }} On the way
      </button>
      <button class="button secondary" type="button" data-action="fail" data-if="inTransit">
        Failed
      </button>
      <button class="button" type="button" data-action="deliver" data-if="inTransit">
        {{ icon("check") }} Delivered
      </button>
    </div>
  </article>
</template>
