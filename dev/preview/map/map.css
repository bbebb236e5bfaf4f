.map {
  --water: #cfe0f1;
  --land: #f0f0ed;
  --road: #ffffff;
  --label: #4b5563;
}

.map[data-color-scheme='dark'] {
  --water: #0b1326;
  --land: #171f35;
  --road: #28324f;
  --label: #b6bed0;
}

.map,
.map > div {
  position: absolute;
  inset: 0;
  z-index: 0;
}

.map .leaflet-container {
  background: var(--water);
}

/* The credit stands where a phone shows the Google logo. */
.map > small::before {
  content: 'Natural Earth · GeoNames (CC BY 4.0)';
}

.map > small {
  position: absolute;
  margin: 4px 10px;
  color: var(--label);
  font: 9px Lato-Regular;
  pointer-events: none;
}

.map-land {
  fill: var(--land);
  fill-opacity: 1;
}

.map-road {
  stroke: var(--road);
}

.map-town span::before {
  content: attr(data-name);
  position: absolute;
  translate: -50% 12px;
  color: var(--label);
  font: 12px Archivo-Medium;
  white-space: nowrap;
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--land);
}

.map-marker {
  position: absolute;
  width: max-content;
}

.map-user-dot {
  width: 14px;
  height: 14px;
  border: 3px solid #ffffff;
  border-radius: 50%;
  background: #1a73e8;
  box-shadow: 0 0 0 12px rgb(26 115 232 / 18%);
}

.map-marker:has(.map-user-dot) {
  pointer-events: none;
}
