#!/usr/bin/env bash
# Synthesises assets/sounds/ with SoX. iOS and Android notifications both accept 16-bit PCM WAV.
set -euo pipefail
cd "$(dirname "$0")/../assets/sounds"

# Prints the SoX input for one decaying sine. Arguments: frequency (Hz), duration (s), gain.
print_partial() {
  echo "|sox -r 16000 -n -p synth $2 sine $1 fade l 0 $2 $2 vol $3"
}

# Inharmonic partials, the first two beating against each other, make a desk bell.
sox -D -m \
  "$(print_partial 1568 3.2 1)" \
  "$(print_partial 1573 2.8 0.4)" \
  "$(print_partial 3810 1.8 0.55)" \
  "$(print_partial 6120 0.8 0.3)" \
  -b 16 bell_single.wav trim 0 1.1 fade h 0.002 1.1 0.3 norm -1
sox -D -m bell_single.wav "|sox bell_single.wav -p pad 0.4" -b 16 bell_double.wav norm -1
sox -D -r 16000 -n -b 16 bell_silent.wav trim 0 0.1
