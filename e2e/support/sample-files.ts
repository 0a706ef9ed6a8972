import { execFileSync } from 'node:child_process';

function runPython(script: string, ...scriptArguments: string[]) {
  return execFileSync('server/.venv/bin/python', ['-c', script, ...scriptArguments]);
}

const CONTRACT_SCRIPT = `
import sys, typst
source = b"""
#set page(paper: "a4", numbering: "1")
= #sys.inputs.title
#for index in range(int(sys.inputs.page_count)) [
  #if index > 0 { pagebreak() }
  #for heading in ("Scope", "Prices and payment", "Delivery", "Term and notice") [== #heading \\n #lorem(70)]
]"""
inputs = {"title": sys.argv[1], "page_count": sys.argv[2]}
sys.stdout.buffer.write(typst.compile(source, sys_inputs=inputs, ignore_system_fonts=True))`;

const PHOTO_SCRIPT = `
import sys
from PIL import Image, ImageOps
ImageOps.colorize(Image.radial_gradient("L").resize((1200, 900)), "white", sys.argv[1]).save(sys.stdout.buffer, "PNG")`;

export function createPdfFile(title = 'Supply agreement', pageCount = 2) {
  return {
    name: `${title}.pdf`,
    mimeType: 'application/pdf',
    buffer: runPython(CONTRACT_SCRIPT, title, String(pageCount)),
  };
}

export function createPhotoFile(color = 'teal') {
  return { name: `${color}.png`, mimeType: 'image/png', buffer: runPython(PHOTO_SCRIPT, color) };
}
