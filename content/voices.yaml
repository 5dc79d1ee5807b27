# A voice is a command, run without a shell. It reads one sentence on standard input and writes an
# audio file to {output}. The rate options bring each voice to a learner's pace.
# Editing a voice resynthesizes all of its clips. See docs/publishing.md.

female:
  command:
    - text2wave
    - -eval
    - (voice_cmu_us_slt_arctic_hts)
    - -eval
    - (set! hts_engine_params (cons (list "-r" 0.84) hts_engine_params))
    - -o
    - '{output}'
  environment:
    # Allocating Festival's default Lisp heap takes as long as synthesizing a sentence.
    SIODHEAPSIZE: 1000000

male:
  command: [flite, -voice, rms, --setf, duration_stretch=1.05, -o, '{output}']

male-2:
  command: [flite, -voice, awb, --setf, duration_stretch=1.2, -o, '{output}']
