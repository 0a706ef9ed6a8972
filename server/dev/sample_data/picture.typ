#set page(width: 400pt, height: 400pt, margin: 0pt)
#image("pictures/" + sys.inputs.name + ".svg", width: 100%)
