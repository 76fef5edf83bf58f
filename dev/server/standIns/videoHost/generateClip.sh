#!/usr/bin/env bash
# Regenerates clip.mp4 with ffmpeg. H.264 baseline plays in browsers and on both phone platforms.
set -euo pipefail
cd "$(dirname "$0")/../../../.."

font=node_modules/@expo-google-fonts/dm-sans/800ExtraBold/DMSans_800ExtraBold.ttf
text_style="fontfile=$font:x=(w-text_w)/2"

ffmpeg -y -loglevel error \
  -f lavfi -i 'color=c=0x151D36:s=640x360:r=10:d=12' -i assets/mark.png \
  -filter_complex "[1]scale=72:72[mark];[0][mark]overlay=(W-w)/2:36,
    drawtext=$text_style:y=124:fontsize=32:fontcolor=white:text='Sample recording',
    drawtext=$text_style:y=176:fontsize=24:fontcolor=0x4FD1C5:text='0\\:%{eif\\:t\\:d\\:2}'" \
  -c:v libx264 -profile:v baseline -pix_fmt yuv420p -crf 24 -g 40 -movflags +faststart \
  dev/server/standIns/videoHost/clip.mp4
