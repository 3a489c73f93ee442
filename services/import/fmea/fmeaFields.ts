import type { ImportField } from "../types";

// English, German, French and Spanish headers, including the AIAG and AIAG-VDA forms.
const SEVERITY = "(s|sev|sever\\w*|b|bedeutung|g|gravite|gravedad)";
const OCCURRENCE =
  "(o|oc|occ|occur\\w*|ocurrencia|prob(ab\\w*)?|likel\\w*|freq\\w*|a|auftreten)";
const DETECTION = "(d|det|detec\\w*|e|entdeckung)";
const RPN = "(rpn|risk priority (number|no)|rpz|npr|ipr|criticite)";
const REVISED =
  "(revised|new|resulting|residual|final|rev|re rated|action results?)";

function defineRatingFields(
  name: string,
  label: string,
  word: string,
): ImportField[] {
  const revisedName = `revised${name.charAt(0).toUpperCase()}${name.slice(1)}`;
  // As in "Severity (S) of FE", "Sev rating" and "Severity 1-10".
  const term = `${word}( (rating|ranking|rank|score|index|value))?( of \\w+( \\w+)?| 1 10| [sod])?`;
  return [
    {
      name,
      label,
      valueType: "number",
      pattern: new RegExp(`^((initial|current|original) )?${term}$`),
      repeatsAs: revisedName,
    },
    {
      name: revisedName,
      label: `Revised ${name === "rpn" ? label : label.toLowerCase()}`,
      valueType: "number",
      pattern: new RegExp(
        `^(${REVISED} ${term}|${term} ?(${REVISED}|after|2))$`,
      ),
    },
  ];
}

function defineTextField(
  name: string,
  label: string,
  pattern: RegExp,
): ImportField {
  return { name, label, pattern, valueType: "text", isRepeatable: true };
}

/** The first matching pattern wins. Several columns of one text field are joined. */
export const FMEA_FIELDS: ImportField[] = [
  ...defineRatingFields("severity", "Severity", SEVERITY),
  ...defineRatingFields("occurrence", "Occurrence", OCCURRENCE),
  ...defineRatingFields("detection", "Detection", DETECTION),
  ...defineRatingFields("rpn", "RPN", RPN),
  {
    name: "actionOwner",
    label: "Action owner",
    valueType: "text",
    pattern: /^(action )?(responsib\w+|resp|owner|who|verantwortlich\w*)\b/,
  },
  {
    name: "actionDue",
    label: "Action due date",
    valueType: "date",
    pattern: /^(due|deadline|termin|(due|target)( completion)? date)$/,
  },
  defineTextField(
    "actionTaken",
    "Action taken",
    /^actions? (taken|results?|completed)\b|^implemented\b/,
  ),
  defineTextField(
    "control",
    "Current control",
    /^(?!recommend).*\bcontrol(s|es|e)?\b|^(current )?(prevention|detection method)|^current .*prevention$|^failure detection|(vermeidungs|entdeckungs)ma/,
  ),
  defineTextField(
    "action",
    "Recommended action",
    /^((recommended|corrective|preventive|prevention|detection|proposed) )?actions?( recommended| recommandees?| plan| to (take|be taken))?$|^recommend|^(risk )?mitigations?\b|^countermeasures?$|^(empfohlene )?ma(ß|ss)nahmen?$|^acci(on|ones)( recomendadas?)?$/,
  ),
  defineTextField(
    "cause",
    "Cause",
    /\b(caus[ea]s*|mechanisms?)\b|ursache|^fc$/,
  ),
  defineTextField(
    "effect",
    "Effect",
    /\b(effects?|effets?|efectos?|consequences?)\b|folge|^fe$/,
  ),
  defineTextField(
    "failureMode",
    "Failure mode",
    /fail\w* ?(modes?|types?)|(type|mode) of fail|^(potential )?(failures?|modes?|problems?)$|^fm$|fehler(art)?$|modes? de defaillance|modos? de fall[ao]/,
  ),
  defineTextField(
    "item",
    "Item or function",
    /^(?!.*\b(no|number|id|nr)$)(\d )?(process )?(items?|functions?|steps?|operations?|opn|process|parts?|components?|devices?|requirements?|prozess\w*|funktion|fonction|funcion|proceso)\b/,
  ),
];
