id: maths-pedagogy
subjectId: pedagogy
title:
  en: Pedagogy of mathematics
  hi: गणित का शिक्षाशास्त्र
topics:
  - id: nature-of-mathematics
    title:
      en: Nature and aims of mathematics
      hi: गणित की प्रकृति एवं उद्देश्य
  - id: teaching-primary-mathematics
    title:
      en: Teaching primary mathematics
      hi: प्राथमिक गणित शिक्षण
  - id: maths-errors-and-assessment
    title:
      en: Errors and assessment
      hi: त्रुटियाँ एवं आकलन
questions:
  - id: maths-pedagogy-001
    topicId: nature-of-mathematics
    level: easy
    en:
      stem: According to NCF 2005, the main goal of mathematics education is to
      options: [mathematise the child's thinking, build speed in written calculation, prepare for entrance examinations, fix standard formulas in memory]
      solution: The framework wants children to reason, abstract and solve problems, and not merely to carry out procedures.
    hi:
      stem: NCF 2005 के अनुसार गणित शिक्षा का मुख्य लक्ष्य क्या है?
      options: [बच्चे की सोच का गणितीकरण, लिखित गणना में तेज़ी लाना, प्रवेश परीक्षाओं की तैयारी कराना, मानक सूत्र कंठस्थ कराना]
      solution: रूपरेखा चाहती है कि बच्चे केवल विधियाँ न दोहराएँ, बल्कि तर्क करें, अमूर्तन करें और समस्याएँ सुलझाएँ।
  - id: maths-pedagogy-002
    topicId: nature-of-mathematics
    level: easy
    en:
      stem: Multiplication builds on addition, and addition on counting. This shows that mathematics is
      options: [hierarchical, experimental, descriptive, subjective]
      solution: Later concepts rest on earlier ones, so a gap in an early idea hinders what follows.
    hi:
      stem: गुणा जोड़ पर और जोड़ गिनती पर आधारित है। इससे गणित की कैसी प्रकृति दिखती है?
      options: [सोपानक्रमिक, प्रयोगात्मक, वर्णनात्मक, व्यक्तिनिष्ठ]
      solution: बाद की अवधारणाएँ पहले वाली पर टिकी होती हैं, इसलिए शुरुआती कमी आगे की समझ में बाधा बनती है।
  - id: maths-pedagogy-003
    topicId: nature-of-mathematics
    level: easy
    en:
      stem: Using mathematics to check a shop bill shows which of its values?
      options: [Utilitarian, Aesthetic, Disciplinary, Recreational]
      solution: Utilitarian value is usefulness in daily life. Disciplinary value is the training of reasoning.
    hi:
      stem: दुकान का बिल जाँचने में गणित का उपयोग उसका कौन-सा मूल्य दर्शाता है?
      options: [उपयोगितावादी, सौंदर्यात्मक, अनुशासनात्मक, मनोरंजनात्मक]
      solution: दैनिक जीवन में काम आना उपयोगितावादी मूल्य है। तर्कशक्ति का प्रशिक्षण अनुशासनात्मक मूल्य है।
  - id: maths-pedagogy-004
    topicId: nature-of-mathematics
    level: easy
    en:
      stem: The idea ‘three’ is common to three pens, three claps and three days. This shows that numbers are
      options: [abstract, concrete, approximate, regional]
      solution: A number is a property drawn out of many collections and is not itself an object. Children need varied examples to form it.
    hi:
      stem: तीन कलम, तीन ताली और तीन दिन में ‘तीन’ का विचार साझा है। इससे संख्याएँ कैसी सिद्ध होती हैं?
      options: [अमूर्त, मूर्त, अनुमानित, क्षेत्रीय]
      solution: संख्या कोई वस्तु नहीं, अनेक समूहों से निकाला गया गुण है। इसे समझने के लिए बच्चों को विविध उदाहरण चाहिए।
  - id: maths-pedagogy-005
    topicId: nature-of-mathematics
    level: easy
    en:
      stem: Which of these is an example of community mathematics?
      options: [Studying how local farmers measure grain, Solving the exercises in a guidebook, Reciting tables together in the assembly, Preparing for a mathematics olympiad]
      solution: Community mathematics links school learning with the counting and measuring that people around the child actually do.
    hi:
      stem: इनमें से कौन-सा सामुदायिक गणित का उदाहरण है?
      options: [किसानों का अनाज मापने का ढंग जानना, गाइड की प्रश्नावलियाँ हल करना, प्रार्थना सभा में मिलकर पहाड़े दोहराना, गणित ओलंपियाड की तैयारी करना]
      solution: सामुदायिक गणित स्कूली पढ़ाई को आसपास के लोगों के गिनने और मापने के वास्तविक तरीकों से जोड़ता है।
  - id: maths-pedagogy-006
    topicId: nature-of-mathematics
    level: easy
    en:
      stem: The language of mathematics is marked above all by its
      options: [precision, ambiguity, ornamentation, emotional tone]
      solution: Terms and symbols have exact meanings, which lets a statement be short and still be understood in one way.
    hi:
      stem: गणित की भाषा की सबसे प्रमुख विशेषता क्या है?
      options: [सटीकता, अनेकार्थता, आलंकारिकता, भावात्मकता]
      solution: इसके शब्दों और प्रतीकों के अर्थ निश्चित हैं, इसलिए छोटा-सा कथन भी एक ही अर्थ देता है।
  - id: maths-pedagogy-007
    topicId: nature-of-mathematics
    level: easy
    en:
      stem: Which national mission aims at foundational literacy and numeracy in the early classes?
      options: [NIPUN Bharat, PM POSHAN, SWAYAM Prabha, Skill India]
      solution: Launched in 2021, it seeks reading with understanding and basic number skills for every young child.
    hi:
      stem: आरंभिक कक्षाओं में बुनियादी साक्षरता और संख्या-ज्ञान किस राष्ट्रीय मिशन का लक्ष्य है?
      options: [निपुण भारत, पीएम पोषण, स्वयं प्रभा, स्किल इंडिया]
      solution: 2021 में शुरू हुए इस मिशन का लक्ष्य हर छोटे बच्चे में समझकर पढ़ने और संख्याओं के बुनियादी कौशल विकसित करना है।
  - id: maths-pedagogy-008
    topicId: teaching-primary-mathematics
    level: easy
    en:
      stem: Dienes blocks are best suited to teaching
      options: [place value, line symmetry, clock time, types of angles]
      solution: Unit cubes, rods and flats show how ten of one unit make one of the next.
    hi:
      stem: डीन्स ब्लॉक किसे पढ़ाने के लिए सबसे उपयुक्त हैं?
      options: [स्थानीय मान, रैखिक सममिति, घड़ी का समय, कोणों के प्रकार]
      solution: छोटे घन, छड़ें और पट्टियाँ दिखाती हैं कि दस इकाइयों से एक दहाई और दस दहाइयों से एक सैकड़ा बनता है।
  - id: maths-pedagogy-009
    topicId: teaching-primary-mathematics
    level: easy
    en:
      stem: A geoboard is most useful for exploring
      options: [plane shapes, solid shapes, weights, capacities]
      solution: Rubber bands stretched over its pegs form polygons whose sides and areas can be compared.
    hi:
      stem: जियोबोर्ड किसकी पड़ताल के लिए सबसे उपयोगी है?
      options: [समतल आकृतियाँ, ठोस आकृतियाँ, वस्तुओं का भार, बर्तनों की धारिता]
      solution: इसकी कीलों पर रबर बैंड से बहुभुज बनाकर उनकी भुजाओं और क्षेत्रफल की तुलना की जा सकती है।
  - id: maths-pedagogy-010
    topicId: teaching-primary-mathematics
    level: easy
    en:
      stem: Which of these is a pre-number skill?
      options: [Sorting objects, Writing numerals, Skip counting, Adding with carrying]
      solution: Sorting, matching and ordering prepare children for counting and need no knowledge of numbers.
    hi:
      stem: इनमें से कौन-सा संख्या-पूर्व कौशल है?
      options: [वस्तुएँ छाँटना, संख्यांक लिखना, छोड़-छोड़कर गिनना, हासिल वाला जोड़]
      solution: छाँटना, मिलान करना और क्रम में रखना गिनती की तैयारी हैं। इनके लिए संख्याओं का ज्ञान नहीं चाहिए।
  - id: maths-pedagogy-011
    topicId: teaching-primary-mathematics
    level: easy
    en:
      stem: Children examine several examples and then state a rule. Which method is this?
      options: [Inductive, Deductive, Synthetic, Lecture]
      solution: Induction moves from particular cases to a general rule. Deduction starts with the rule and applies it.
    hi:
      stem: बच्चे कई उदाहरण देखकर नियम बताते हैं। यह कौन-सी विधि है?
      options: [आगमन, निगमन, संश्लेषण, व्याख्यान]
      solution: आगमन विधि विशिष्ट से सामान्य की ओर चलती है। निगमन में पहले नियम देकर उसे लागू किया जाता है।
  - id: maths-pedagogy-012
    topicId: teaching-primary-mathematics
    level: easy
    en:
      stem: Tangram puzzles mainly develop
      options: [spatial understanding, computational speed, data handling, knowledge of tables]
      solution: Turning and joining the seven pieces shows how shapes can be composed and taken apart.
    hi:
      stem: टैनग्राम पहेलियाँ मुख्यतः किसका विकास करती हैं?
      options: [स्थानिक समझ, गणना की गति, आँकड़ों का प्रबंधन, पहाड़ों का ज्ञान]
      solution: सात टुकड़ों को घुमाने और जोड़ने से बच्चे समझते हैं कि आकृतियाँ कैसे बनती और बँटती हैं।
  - id: maths-pedagogy-013
    topicId: teaching-primary-mathematics
    level: easy
    en:
      stem: Folding an ink-blotted sheet and opening it is a good way to introduce
      options: [symmetry, perimeter, volume, estimation]
      solution: The two halves are mirror images, and the crease shows the line of symmetry.
    hi:
      stem: स्याही लगे कागज़ को मोड़कर खोलना किसका परिचय देने का अच्छा तरीका है?
      options: [सममिति, परिमाप, आयतन, अनुमान लगाना]
      solution: दोनों भाग एक-दूसरे के दर्पण प्रतिबिंब होते हैं और मोड़ सममिति रेखा दिखाता है।
  - id: maths-pedagogy-014
    topicId: teaching-primary-mathematics
    level: easy
    en:
      stem: Which way of showing data is most suitable to introduce first to young children?
      options: [Pictograph, Pie chart, Histogram, Line graph]
      solution: One picture for one object stays close to the real things and can be read by simple counting.
    hi:
      stem: छोटे बच्चों को आँकड़े दर्शाने का कौन-सा तरीका सबसे पहले सिखाना उपयुक्त है?
      options: [चित्रालेख, वृत्त आलेख, आयतचित्र, रेखा आलेख]
      solution: एक वस्तु के लिए एक चित्र वास्तविक चीज़ों के निकट है और उसे गिनकर ही पढ़ा जा सकता है।
  - id: maths-pedagogy-015
    topicId: teaching-primary-mathematics
    level: easy
    en:
      stem: Which experience best introduces the idea of a half?
      options: [Sharing a roti equally between two, Reading out the symbol for a half, Naming the numerator and denominator, Converting a half into a decimal]
      solution: Fair sharing is familiar and brings out the need for equal parts. Symbols and terms can follow.
    hi:
      stem: ‘आधे’ की अवधारणा का परिचय किस अनुभव से सबसे अच्छा होगा?
      options: [रोटी दो बच्चों में बराबर बाँटना, आधे का प्रतीक पढ़कर सुनाना, अंश और हर के नाम बताना, आधे को दशमलव रूप में बदलना]
      solution: बराबर बाँटना परिचित अनुभव है और समान भागों की ज़रूरत दिखाता है। प्रतीक और नाम बाद में आ सकते हैं।
  - id: maths-pedagogy-016
    topicId: maths-errors-and-assessment
    level: easy
    en:
      stem: Which test is meant to locate a child's specific difficulties in subtraction?
      options: [Diagnostic test, Aptitude test, Intelligence test, Scholarship test]
      solution: It has several items for each sub-skill, so the pattern of errors shows exactly where understanding breaks down.
    hi:
      stem: घटाव में बच्चे की विशिष्ट कठिनाइयाँ खोजने के लिए कौन-सा परीक्षण है?
      options: [निदानात्मक परीक्षण, अभिक्षमता परीक्षण, बुद्धि परीक्षण, छात्रवृत्ति परीक्षण]
      solution: इसमें हर उप-कौशल के कई प्रश्न होते हैं, जिससे त्रुटियों का पैटर्न बताता है कि समझ कहाँ अटकी है।
  - id: maths-pedagogy-017
    topicId: maths-errors-and-assessment
    level: easy
    en:
      stem: Remedial teaching in mathematics aims to
      options: [close identified learning gaps, finish the syllabus in advance, select pupils for competitions, repeat each lesson in the same way]
      solution: It targets the particular difficulty that has been found, usually with a different approach or material.
    hi:
      stem: गणित में उपचारात्मक शिक्षण का उद्देश्य क्या है?
      options: [पहचानी गई कमियाँ दूर करना, पाठ्यक्रम समय से पहले पूरा करना, प्रतियोगिता के लिए बच्चे चुनना, हर पाठ उसी ढंग से दोहराना]
      solution: यह पहचानी गई कठिनाई पर केंद्रित होता है और इसमें प्रायः अलग तरीका या सामग्री अपनाई जाती है।
  - id: maths-pedagogy-018
    topicId: maths-errors-and-assessment
    level: easy
    en:
      stem: Which of these is an open-ended question?
      options: [Find two numbers that add up to 20, Find the sum of 12 and 8, Find the number that is 5 less than 20, Find the double of 10]
      solution: Many pairs give this sum, so children can respond at their own level. Each of the other questions has one answer.
    hi:
      stem: इनमें से कौन-सा मुक्त-अंत प्रश्न है?
      options: [दो संख्याएँ बताओ जिनका योग 20 हो, 12 और 8 का योग बताओ, वह संख्या बताओ जो 20 से ठीक 5 कम हो, 10 का दुगुना बताओ]
      solution: यह योग कई जोड़ों से बनता है, इसलिए बच्चे अपने स्तर से उत्तर दे सकते हैं। शेष प्रश्नों का एक ही उत्तर है।
  - id: maths-pedagogy-019
    topicId: maths-errors-and-assessment
    level: easy
    en:
      stem: Which practice is most likely to increase mathematics anxiety?
      options: [Timed tests with public ranking, Puzzles solved in small groups, Discussion of different methods, Games played with number cards]
      solution: Time pressure and public comparison make errors feel threatening and suggest that speed is the same as ability.
    hi:
      stem: किस व्यवहार से गणित का भय बढ़ने की सबसे अधिक संभावना है?
      options: [समयबद्ध परीक्षा और रैंक की घोषणा, छोटे समूहों में पहेलियाँ हल करना, हल के अलग-अलग तरीकों पर चर्चा करना, संख्या-कार्डों से खेल खेलना]
      solution: समय के दबाव और सार्वजनिक तुलना से गलती का डर बढ़ता है और बच्चे गति को ही योग्यता मान लेते हैं।
  - id: maths-pedagogy-020
    topicId: maths-errors-and-assessment
    level: easy
    en:
      stem: Which prompt best reveals a child's mathematical reasoning?
      options: [How did you get this?, What is the final answer?, Have you finished the sum?, Which page is this from?]
      solution: An explanation shows the strategy used. A correct answer alone can hide a faulty method.
    hi:
      stem: किस प्रश्न से बच्चे का गणितीय तर्क सबसे अच्छी तरह सामने आता है?
      options: [यह तुमने कैसे निकाला?, अंतिम उत्तर क्या आया?, क्या सवाल पूरा हो गया?, यह किस पृष्ठ का सवाल है?]
      solution: समझाने पर बच्चे की युक्ति पता चलती है। केवल सही उत्तर के पीछे गलत विधि छिपी रह सकती है।
  - id: maths-pedagogy-021
    topicId: maths-errors-and-assessment
    level: easy
    en:
      stem: Which is an informal way of assessing mathematics learning?
      options: [Watching children play shop, Holding a term-end examination, Giving a standardised test, Setting a written unit test]
      solution: Observation during an ordinary activity shows how children count and give change, without the pressure of a test.
    hi:
      stem: गणित के अधिगम के आकलन का अनौपचारिक तरीका कौन-सा है?
      options: [दुकान का खेल खेलते बच्चों को देखना, सत्र के अंत में परीक्षा आयोजित करना, मानकीकृत परीक्षण देना, लिखित इकाई परीक्षा लेना]
      solution: सामान्य गतिविधि के अवलोकन से परीक्षा के दबाव के बिना पता चलता है कि बच्चे कैसे गिनते और पैसे लौटाते हैं।
  - id: maths-pedagogy-022
    topicId: maths-errors-and-assessment
    level: easy
    en:
      stem: A child writes ‘three hundred five’ as 3005. The child needs help with
      options: [place value, number bonds, skip counting, rounding off]
      solution: The child has written 300 and 5 side by side. Overlapping number cards show how they combine into 305.
    hi:
      stem: बच्चा ‘तीन सौ पाँच’ को 3005 लिखता है। उसे किसमें सहायता चाहिए?
      options: [स्थानीय मान, संख्या-युग्म, छोड़कर गिनना, सन्निकटन]
      solution: बच्चे ने 300 और 5 को साथ-साथ लिख दिया है। संख्या-कार्ड एक-दूसरे पर रखने से दिखता है कि इनसे 305 कैसे बनता है।
  - id: maths-pedagogy-023
    topicId: maths-errors-and-assessment
    level: easy
    en:
      stem: Which task best assesses whether a child can use a measuring tape?
      options: [Finding the length of a desk, Reciting the units of length, Converting metres to centimetres, Labelling a picture of a tape]
      solution: A practical skill is best judged by performance. The teacher can see how the child aligns and reads the tape.
    hi:
      stem: बच्चा मापने का फ़ीता प्रयोग कर सकता है या नहीं, यह किस कार्य से सबसे अच्छा पता चलेगा?
      options: [मेज़ की लंबाई ज्ञात करना, लंबाई की इकाइयाँ सुनाना, मीटर को सेंटीमीटर में बदलना, फ़ीते के चित्र को नामांकित करना]
      solution: व्यावहारिक कौशल करके दिखाने से ही परखा जाता है। शिक्षक देख सकता है कि बच्चा फ़ीता कैसे रखता और पढ़ता है।
  - id: maths-pedagogy-024
    topicId: nature-of-mathematics
    level: medium
    en:
      stem: The study of mathematical ideas in the practices of cultural groups is called
      options: [ethnomathematics, metamathematics, applied mathematics, discrete mathematics]
      solution: The term is associated with Ubiratan D'Ambrosio. Kolam designs and weavers' patterns are Indian examples.
    hi:
      stem: सांस्कृतिक समूहों के कामकाज में निहित गणितीय विचारों का अध्ययन क्या कहलाता है?
      options: [नृजातीय गणित, अधिगणित, अनुप्रयुक्त गणित, विविक्त गणित]
      solution: यह शब्द (एथ्नोमैथमैटिक्स) उबिरातान डी’एम्ब्रोसियो से जुड़ा है। कोलम और बुनकरों के नमूने इसके भारतीय उदाहरण हैं।
  - id: maths-pedagogy-025
    topicId: nature-of-mathematics
    level: medium
    en:
      stem: A statement accepted without proof as a starting point is
      options: [an axiom, a theorem, a corollary, a lemma]
      solution: Theorems, lemmas and corollaries are all proved, ultimately from axioms and definitions.
    hi:
      stem: बिना उपपत्ति के आधार रूप में स्वीकार किया गया कथन क्या कहलाता है?
      options: [अभिगृहीत, प्रमेय, उपप्रमेय, प्रमेयिका]
      solution: प्रमेय, प्रमेयिका और उपप्रमेय सिद्ध किए जाते हैं। उनका अंतिम आधार अभिगृहीत और परिभाषाएँ हैं।
  - id: maths-pedagogy-026
    topicId: nature-of-mathematics
    level: medium
    en:
      stem: Which is a ‘narrow’ rather than a ‘higher’ aim of school mathematics?
      options: [Computing with the four operations, Handling abstract ideas, Following assumptions to conclusions, Reasoning with clarity]
      solution: The narrow aim is useful numeracy. The higher aim is to develop the child's inner resources for thinking.
    hi:
      stem: इनमें से कौन-सा स्कूली गणित का ‘उच्च’ नहीं, बल्कि ‘सीमित’ उद्देश्य है?
      options: [चारों संक्रियाओं से गणना करना, अमूर्त विचारों पर काम करना, मान्यताओं से निष्कर्ष तक पहुँचना, स्पष्टता से तर्क करना]
      solution: सीमित उद्देश्य काम में आने वाला संख्या-ज्ञान है। उच्च उद्देश्य बच्चे की सोचने की आंतरिक क्षमताओं का विकास है।
  - id: maths-pedagogy-027
    topicId: nature-of-mathematics
    level: medium
    en:
      stem: Which term may confuse children because its everyday and mathematical meanings differ?
      options: [Power, Hexagon, Kilometre, Equilateral triangle]
      solution: In daily speech power means strength, but in mathematics it shows repeated multiplication. Such words need explicit discussion.
    hi:
      stem: किस शब्द का रोज़मर्रा और गणितीय अर्थ अलग होने से बच्चे भ्रमित हो सकते हैं?
      options: [घात, षट्भुज, किलोमीटर, समबाहु त्रिभुज]
      solution: बोलचाल में घात का अर्थ चोट या ताक है, पर गणित में यह बार-बार के गुणा को दर्शाती है। ऐसे शब्दों पर अलग से चर्चा ज़रूरी है।
  - id: maths-pedagogy-028
    topicId: nature-of-mathematics
    level: medium
    en:
      stem: Extending number patterns and describing their rules lays the foundation for
      options: [algebra, mensuration, statistics, trigonometry]
      solution: Stating a rule that works for every term is generalisation, which algebra later expresses with letters.
    hi:
      stem: संख्या-पैटर्न आगे बढ़ाना और उनके नियम बताना किसकी नींव रखता है?
      options: [बीजगणित, क्षेत्रमिति, सांख्यिकी, त्रिकोणमिति]
      solution: हर पद पर लागू नियम बताना सामान्यीकरण है, जिसे आगे बीजगणित अक्षरों से व्यक्त करता है।
  - id: maths-pedagogy-029
    topicId: nature-of-mathematics
    level: medium
    en:
      stem: In ‘Jersey 12’ and ‘Bus 45’, numbers that merely label things are used in which sense?
      options: [Nominal, Cardinal, Ordinal, Fractional]
      solution: A nominal number is a name. A cardinal number tells how many, and an ordinal number tells position.
    hi:
      stem: ‘जर्सी 12’ और ‘बस 45’ में केवल पहचान बताने वाली संख्याएँ किस अर्थ में प्रयुक्त हैं?
      options: [नामसूचक, गणनसूचक, क्रमसूचक, भिन्नसूचक]
      solution: नामसूचक संख्या केवल नाम का काम करती है। गणनसूचक ‘कितने’ और क्रमसूचक स्थान बताती है।
  - id: maths-pedagogy-030
    topicId: nature-of-mathematics
    level: medium
    en:
      stem: To find 99 + 47, a child works out 100 + 46. This mainly shows
      options: [number sense, rote recall, the standard algorithm, rough estimation]
      solution: Moving 1 from one addend to the other keeps the sum exact. Such flexible use of number relations should be encouraged.
    hi:
      stem: 99 + 47 के लिए बच्चा 100 + 46 हल करता है। यह मुख्यतः क्या दर्शाता है?
      options: [संख्या-बोध, रटा हुआ तथ्य, मानक कलन विधि, मोटा अनुमान]
      solution: एक संख्या से 1 लेकर दूसरी में देने पर योग वही रहता है। संख्याओं के संबंधों के ऐसे लचीले उपयोग को बढ़ावा देना चाहिए।
  - id: maths-pedagogy-031
    topicId: nature-of-mathematics
    level: medium
    en:
      stem: Why are Roman numerals awkward for column arithmetic?
      options: [They lack place value, They lack a symbol for ten, They cannot show odd numbers, They are read from right to left]
      solution: A Roman symbol does not take ten times its value by moving one place. The Indian system does so and uses zero to hold a place.
    hi:
      stem: रोमन संख्यांकों से स्तंभों में गणना करना कठिन क्यों है?
      options: [उनमें स्थानीय मान नहीं है, उनमें दस का प्रतीक नहीं है, वे विषम संख्याएँ नहीं दर्शाते, वे दाएँ से बाएँ पढ़े जाते हैं]
      solution: रोमन प्रतीक का मान एक स्थान खिसकने से दस गुना नहीं होता। भारतीय पद्धति में ऐसा होता है और खाली स्थान शून्य से भरता है।
  - id: maths-pedagogy-032
    topicId: teaching-primary-mathematics
    level: medium
    en:
      stem: A child says ‘four’ on seeing four dots on a die, without counting. This ability is
      options: [subitising, seriation, regrouping, partitioning]
      solution: Subitising is the instant recognition of a small quantity. Dice and dot cards strengthen it.
    hi:
      stem: पासे पर चार बिंदु देखकर बच्चा बिना गिने ‘चार’ कह देता है। यह क्षमता क्या है?
      options: [सबिटाइज़िंग, क्रमबद्धता, पुनर्समूहन, समान विभाजन]
      solution: छोटी मात्रा को देखते ही पहचान लेना सबिटाइज़िंग है। पासे और बिंदु-कार्ड इसे मज़बूत करते हैं।
  - id: maths-pedagogy-033
    topicId: teaching-primary-mathematics
    level: medium
    en:
      stem: Turning an array of 3 rows of 5 dots into 5 rows of 3 dots demonstrates which property?
      options: [Commutative, Associative, Distributive, Identity]
      solution: The number of dots stays the same, so the order of the factors does not change the product.
    hi:
      stem: 3 पंक्तियों में 5-5 बिंदुओं को घुमाकर 5 पंक्तियों में 3-3 बिंदु दिखाना कौन-सा गुण दर्शाता है?
      options: [क्रमविनिमेय, साहचर्य, वितरण, तत्समक]
      solution: बिंदुओं की संख्या वही रहती है, अतः गुणनखंडों का क्रम बदलने से गुणनफल नहीं बदलता।
  - id: maths-pedagogy-034
    topicId: teaching-primary-mathematics
    level: medium
    en:
      stem: ‘Rani has 9 marbles and Joseph has 6. How many more does Rani have?’ Which meaning of subtraction is this?
      options: [Comparison, Taking away, Repeated subtraction, Equal sharing]
      solution: Nothing is removed; two collections are matched to find their difference. Children need this meaning as well as taking away.
    hi:
      stem: ‘रानी के पास 9 और जोसेफ़ के पास 6 कंचे हैं। रानी के पास कितने अधिक हैं?’ यह घटाव का कौन-सा अर्थ है?
      options: [तुलना, निकाल लेना, बार-बार घटाना, बराबर बाँटना]
      solution: यहाँ कुछ हटाया नहीं जाता; दो समूहों का मिलान करके अंतर निकाला जाता है। बच्चों को निकाल लेने के साथ यह अर्थ भी चाहिए।
  - id: maths-pedagogy-035
    topicId: teaching-primary-mathematics
    level: medium
    en:
      stem: Children measure the same table in handspans and get different answers. This is best used to show the need for
      options: [a standard unit, a smaller table, quicker counting, an area formula]
      solution: Handspans differ from person to person. The disagreement gives children a reason to adopt a common unit.
    hi:
      stem: बच्चे एक ही मेज़ को बालिश्त से नापते हैं और उत्तर अलग आते हैं। इससे किसकी ज़रूरत सबसे अच्छी तरह दिखाई जा सकती है?
      options: [मानक इकाई, छोटी मेज़, तेज़ गिनती, क्षेत्रफल का सूत्र]
      solution: हर व्यक्ति का बालिश्त अलग होता है। उत्तरों का अंतर बच्चों को साझी इकाई अपनाने का कारण देता है।
  - id: maths-pedagogy-036
    topicId: teaching-primary-mathematics
    level: medium
    en:
      stem: Which activity best introduces the concept of area?
      options: [Covering a book with equal squares, Laying a thread around a book, Multiplying two given side lengths, Weighing books of different sizes]
      solution: Area is the amount of surface covered. Tiling gives it meaning before a formula is used; the thread measures perimeter.
    hi:
      stem: क्षेत्रफल की अवधारणा का परिचय किस गतिविधि से सबसे अच्छा होगा?
      options: [किताब को समान वर्गों से ढकना, किताब के चारों ओर धागा रखना, दी गई दो भुजाओं का गुणा करना, अलग-अलग आकार की किताबें तौलना]
      solution: क्षेत्रफल घिरी हुई सतह की माप है। वर्गों से ढकना सूत्र से पहले उसका अर्थ देता है; धागे से परिमाप मिलता है।
  - id: maths-pedagogy-037
    topicId: teaching-primary-mathematics
    level: medium
    en:
      stem: After counting six beads correctly, a child asked ‘How many?’ starts counting again each time. Which principle is not yet secure?
      options: [Cardinality, Stable order, One-to-one matching, Commutativity]
      solution: Cardinality is knowing that the last number said gives the size of the whole collection.
    hi:
      stem: छह मोती सही गिनने के बाद ‘कितने हैं?’ पूछने पर बच्चा हर बार फिर गिनने लगता है। कौन-सा सिद्धांत अभी पक्का नहीं है?
      options: [गणनसंख्यता, स्थिर क्रम, एक-एक की संगति, क्रमविनिमेयता]
      solution: गणनसंख्यता (कार्डिनैलिटी) यह समझ है कि अंत में बोली गई संख्या पूरे समूह की मात्रा बताती है।
  - id: maths-pedagogy-038
    topicId: teaching-primary-mathematics
    level: medium
    en:
      stem: Which method starts from what is to be found and works back to what is given?
      options: [Analytic, Synthetic, Inductive, Laboratory]
      solution: Analysis goes from the unknown to the known and shows why each step is needed. Synthesis presents the steps from known to unknown.
    hi:
      stem: कौन-सी विधि ‘क्या ज्ञात करना है’ से शुरू होकर ‘क्या दिया है’ तक जाती है?
      options: [विश्लेषण, संश्लेषण, आगमन, प्रयोगशाला]
      solution: विश्लेषण अज्ञात से ज्ञात की ओर चलकर हर चरण का कारण दिखाता है। संश्लेषण ज्ञात से अज्ञात की ओर चलता है।
  - id: maths-pedagogy-039
    topicId: teaching-primary-mathematics
    level: medium
    en:
      stem: Cutting open a carton and laying it flat helps children to understand
      options: [nets of solids, lines of symmetry, units of capacity, tiling patterns]
      solution: The flat layout shows the faces of the solid and how they join, linking plane and solid shapes.
    hi:
      stem: डिब्बे को खोलकर सपाट फैलाने से बच्चे क्या समझते हैं?
      options: [ठोसों के जाल, सममिति की रेखाएँ, धारिता की इकाइयाँ, टाइलों के पैटर्न]
      solution: फैला हुआ डिब्बा ठोस के फलक और उनका जुड़ाव दिखाता है। इससे समतल और ठोस आकृतियों का संबंध बनता है।
  - id: maths-pedagogy-040
    topicId: maths-errors-and-assessment
    level: medium
    en:
      stem: A child writes 52 − 27 = 35. What has the child most probably done?
      options: [Taken the smaller digit from the larger, Added the numbers in place of subtracting, Regrouped a ten twice over, Misread the order of the tens]
      solution: The child did 7 − 2 in the ones and 5 − 2 in the tens. Opening a bundle of ten sticks makes regrouping meaningful.
    hi:
      stem: बच्चा 52 − 27 = 35 लिखता है। उसने संभवतः क्या किया है?
      options: [बड़े अंक में से छोटा अंक घटाया, घटाने के बजाय संख्याएँ जोड़ दीं, दहाई का दो बार पुनर्समूहन किया, दहाइयों का क्रम गलत पढ़ा]
      solution: उसने इकाई में 7 − 2 और दहाई में 5 − 2 किया। दस तीलियों का बंडल खोलने से पुनर्समूहन का अर्थ समझ आता है।
  - id: maths-pedagogy-041
    topicId: maths-errors-and-assessment
    level: medium
    en:
      stem: A child says that 1/8 is greater than 1/4 because 8 is greater than 4. What would help most?
      options: [Folding equal strips into parts, Practising the table of eight, Learning cross-multiplication, Writing the fractions many times]
      solution: The child is applying whole-number thinking. Equal strips show that more parts make each part smaller.
    hi:
      stem: बच्चा कहता है कि 1/8, 1/4 से बड़ा है, क्योंकि 8, 4 से बड़ा है। सबसे सहायक क्या होगा?
      options: [समान पट्टियों को भागों में मोड़ना, आठ के पहाड़े का अभ्यास करना, वज्र-गुणन की विधि याद करना, दोनों भिन्नों को कई-कई बार लिखना]
      solution: बच्चा पूर्ण संख्याओं वाली सोच लगा रहा है। समान पट्टियाँ दिखाती हैं कि भाग जितने अधिक, हर भाग उतना छोटा।
  - id: maths-pedagogy-042
    topicId: maths-errors-and-assessment
    level: medium
    en:
      stem: A child says that a tilted square is not a square. The most likely cause is that the child has
      options: [seen squares in one orientation, not learnt the formula for area, confused squares with cubes, not learnt to count the corners]
      solution: If every example rests on a side, position seems part of the concept. Turning cut-outs shows that the shape is unchanged.
    hi:
      stem: बच्चा कहता है कि तिरछा रखा वर्ग, वर्ग नहीं है। इसका सबसे संभावित कारण क्या है?
      options: [उसने वर्ग एक ही स्थिति में देखे हैं, उसने क्षेत्रफल का सूत्र नहीं सीखा है, वह वर्ग और घन में भ्रमित है, उसने कोने गिनना नहीं सीखा है]
      solution: हर उदाहरण भुजा पर टिका हो, तो स्थिति भी अवधारणा का भाग लगती है। कटी आकृति घुमाने से दिखता है कि आकृति नहीं बदलती।
  - id: maths-pedagogy-043
    topicId: maths-errors-and-assessment
    level: medium
    en:
      stem: A pencil lies from the 2 cm mark to the 9 cm mark of a ruler. A child calls it 9 cm long. The child is
      options: [reading the end point as the length, counting the marks instead of spaces, confusing centimetres with inches, rounding the length to the nearest unit]
      solution: Length is the number of units between the ends, here 9 − 2 = 7 cm. Measuring with a broken ruler brings this out.
    hi:
      stem: पेंसिल पैमाने पर 2 सेमी से 9 सेमी तक रखी है। बच्चा उसकी लंबाई 9 सेमी बताता है। वह क्या कर रहा है?
      options: [अंतिम निशान को लंबाई मान रहा है, अंतरालों के बजाय निशान गिन रहा है, सेंटीमीटर को इंच समझ रहा है, लंबाई का सन्निकटन कर रहा है]
      solution: लंबाई दोनों सिरों के बीच की इकाइयाँ हैं, यहाँ 9 − 2 = 7 सेमी। टूटे पैमाने से नापने पर यह बात स्पष्ट होती है।
  - id: maths-pedagogy-044
    topicId: maths-errors-and-assessment
    level: medium
    en:
      stem: Which task best checks conceptual understanding of multiplication?
      options: [Make up a story for 4 × 6, Say the table of 6 quickly, Write the product of 4 and 6, Copy 4 × 6 = 24 in the notebook]
      solution: To pose a story, the child must know that multiplication describes equal groups. The other tasks can be done from memory.
    hi:
      stem: गुणा की अवधारणात्मक समझ किस कार्य से सबसे अच्छी जाँची जाएगी?
      options: [4 × 6 के लिए कहानी बनाओ, 6 का पहाड़ा जल्दी सुनाओ, 4 और 6 का गुणनफल लिखो, 4 × 6 = 24 को कॉपी में उतारो]
      solution: कहानी बनाने के लिए जानना होगा कि गुणा समान समूहों को दर्शाता है। शेष कार्य रटकर भी हो सकते हैं।
  - id: maths-pedagogy-045
    topicId: maths-errors-and-assessment
    level: medium
    en:
      stem: A child computes well but picks the wrong operation in word problems. What should the teacher try first?
      options: [Having the child act out the story, Giving more sums for computation, Supplying a list of key words to spot, Using larger numbers in the story]
      solution: The difficulty is in making sense of the situation. Key words mislead, since ‘more’ can appear in a subtraction problem.
    hi:
      stem: बच्चा गणना ठीक करता है, पर इबारती सवालों में गलत संक्रिया चुनता है। शिक्षक पहले क्या करे?
      options: [सवाल की स्थिति का अभिनय कराए, गणना के और सवाल हल कराए, संकेत-शब्दों की सूची याद करने को दे, सवाल में बड़ी संख्याएँ रखे]
      solution: कठिनाई स्थिति को समझने में है। संकेत-शब्द भटका सकते हैं, क्योंकि ‘अधिक’ घटाव के सवाल में भी आता है।
  - id: maths-pedagogy-046
    topicId: maths-errors-and-assessment
    level: medium
    en:
      stem: A child gets 48 × 21 = 144. Which habit would best help her to notice the error herself?
      options: [Estimating the product first, Writing the digits more neatly, Repeating the same steps faster, Underlining the final answer]
      solution: The product must be near 50 × 20 = 1000. An estimate shows at once that the answer is unreasonable.
    hi:
      stem: बच्ची 48 × 21 = 144 निकालती है। किस आदत से वह अपनी गलती स्वयं सबसे अच्छी तरह पकड़ पाएगी?
      options: [पहले गुणनफल का अनुमान लगाना, अंकों को अधिक सफ़ाई से लिखना, उन्हीं चरणों को तेज़ी से दोहराना, अंतिम उत्तर को रेखांकित करना]
      solution: गुणनफल 50 × 20 = 1000 के आसपास होना चाहिए। अनुमान से तुरंत दिख जाता है कि उत्तर तर्कसंगत नहीं है।
  - id: maths-pedagogy-047
    topicId: nature-of-mathematics
    level: hard
    en:
      stem: A child uses a rule correctly but cannot say why it works. Skemp called this understanding
      options: [instrumental, relational, intuitive, reflective]
      solution: Instrumental understanding is having rules without reasons. Relational understanding is knowing both what to do and why.
    hi:
      stem: बच्चा नियम सही लगाता है, पर नहीं बता पाता कि वह क्यों काम करता है। स्केम्प ने इस समझ को क्या कहा?
      options: [यांत्रिक, संबंधपरक, अंतःप्रज्ञात्मक, चिंतनशील]
      solution: कारण जाने बिना नियम जानना यांत्रिक (इंस्ट्रुमेंटल) समझ है। संबंधपरक समझ में ‘क्या’ और ‘क्यों’ दोनों पता होते हैं।
  - id: maths-pedagogy-048
    topicId: nature-of-mathematics
    level: hard
    en:
      stem: After trying a few cases, a child says, ‘I think two odd numbers always add up to an even number.’ For the child this is a
      options: [conjecture, proof, definition, counterexample]
      solution: It is a general claim suggested by examples. Showing that the two leftover counters always form a pair would prove it.
    hi:
      stem: कुछ उदाहरण जाँचकर बच्चा कहता है, ‘मुझे लगता है दो विषम संख्याओं का योग हमेशा सम होता है।’ बच्चे के लिए यह क्या है?
      options: [अनुमानित कथन, उपपत्ति, औपचारिक परिभाषा, प्रति-उदाहरण]
      solution: यह उदाहरणों से सूझा सामान्य दावा (कंजेक्चर) है। बची हुई दो गोटियाँ हमेशा जोड़ा बनाती हैं, यह दिखाने से वह सिद्ध होगा।
  - id: maths-pedagogy-049
    topicId: nature-of-mathematics
    level: hard
    en:
      stem: Which example disproves a child's claim that ‘a product is always bigger than the first number’?
      options: [8 × 1/2, 8 × 3/2, 1/2 × 3, 0.8 × 10]
      solution: Multiplying 8 by 1/2 gives 4, which is smaller. In the other cases the first number grows; one counterexample is enough to refute a claim.
    hi:
      stem: कौन-सा उदाहरण बच्चे के इस दावे को गलत सिद्ध करता है कि ‘गुणनफल हमेशा पहली संख्या से बड़ा होता है’?
      options: [8 × 1/2, 8 × 3/2, 1/2 × 3, 0.8 × 10]
      solution: 8 को 1/2 से गुणा करने पर 4 मिलता है, जो छोटा है। शेष में पहली संख्या बढ़ती है; दावे के खंडन के लिए एक प्रति-उदाहरण काफ़ी है।
  - id: maths-pedagogy-050
    topicId: nature-of-mathematics
    level: hard
    en:
      stem: The ‘tall shape’ of school mathematics refers to
      options: [topics chosen mainly to serve later topics, the excessive weight of the textbooks, a wide gap between toppers and others, the high status of mathematics teachers]
      solution: When each topic exists only as a step to the next, a child who misses one falls behind. A broader curriculum gives more ways in.
    hi:
      stem: स्कूली गणित के ‘लंबे आकार’ (टॉल शेप) का आशय क्या है?
      options: [प्रकरण को अगले प्रकरण के लिए ही चुनना, पाठ्यपुस्तकों का भार बहुत अधिक होना, अव्वल और बाकी बच्चों में बड़ा अंतर होना, गणित के शिक्षकों की प्रतिष्ठा अधिक होना]
      solution: हर प्रकरण केवल अगले की सीढ़ी हो, तो एक के छूटते ही बच्चा पिछड़ जाता है। व्यापक पाठ्यचर्या सीखने के अधिक रास्ते देती है।
  - id: maths-pedagogy-051
    topicId: nature-of-mathematics
    level: hard
    en:
      stem: Who described mathematics as a human activity and inspired Realistic Mathematics Education?
      options: [Hans Freudenthal, Zoltan Dienes, Georges Cuisenaire, Richard Skemp]
      solution: In this Dutch approach children reinvent mathematics, with guidance, from situations that they can imagine.
    hi:
      stem: गणित को मानवीय गतिविधि बताकर ‘यथार्थपरक गणित शिक्षा’ की प्रेरणा किसने दी?
      options: [हांस फ्रॉयडेंथल, ज़ोल्टन पॉल डीन्स, जॉर्ज क्विज़नेयर, रिचर्ड स्केम्प]
      solution: नीदरलैंड के इस उपागम में बच्चे अपनी कल्पना में आ सकने वाली स्थितियों से, मार्गदर्शन के साथ, गणित को फिर से खोजते हैं।
  - id: maths-pedagogy-052
    topicId: nature-of-mathematics
    level: hard
    en:
      stem: Studies of child street vendors in Brazil found that they calculated
      options: [better in selling than in school-type sums, better in school-type sums than in selling, equally poorly in both of the settings, mainly by written methods while selling]
      solution: Nunes and her colleagues found effective oral strategies in the market. Schools should connect with such informal knowledge.
    hi:
      stem: ब्राज़ील के फेरी लगाने वाले बच्चों पर हुए अध्ययनों में उनकी गणना कैसी पाई गई?
      options: [स्कूली सवालों की अपेक्षा बिक्री में बेहतर, बिक्री की अपेक्षा स्कूली सवालों में बेहतर, दोनों स्थितियों में समान रूप से कमज़ोर, बिक्री के समय मुख्यतः लिखित विधि पर निर्भर]
      solution: नून्स और साथियों ने बाज़ार में कारगर मौखिक युक्तियाँ पाईं। विद्यालय को ऐसे अनौपचारिक ज्ञान से जुड़ना चाहिए।
  - id: maths-pedagogy-053
    topicId: nature-of-mathematics
    level: hard
    en:
      stem: Which argument best explains why 6 ÷ 0 is not defined?
      options: [No number times 0 gives 6, Every number times 0 gives 6, 0 is not a whole number, 6 is greater than 0]
      solution: Division is the inverse of multiplication. A quotient would have to give 6 when multiplied by 0, which is impossible.
    hi:
      stem: 6 ÷ 0 अपरिभाषित क्यों है, यह कौन-सा तर्क सबसे अच्छी तरह समझाता है?
      options: [किसी संख्या का 0 से गुणा 6 नहीं देता, प्रत्येक संख्या का 0 से गुणनफल 6 होता है, 0 पूर्ण संख्या नहीं है, 6 का मान 0 से अधिक है]
      solution: भाग गुणा की प्रतिलोम संक्रिया है। भागफल ऐसा होना चाहिए जो 0 से गुणा होकर 6 दे, और यह असंभव है।
  - id: maths-pedagogy-054
    topicId: teaching-primary-mathematics
    level: hard
    en:
      stem: A child lists the properties of squares and rectangles but denies that a square is a rectangle. Her van Hiele level is
      options: [analysis, visualisation, informal deduction, formal deduction]
      solution: At the analysis level properties are known but not related. Class inclusion comes with informal deduction.
    hi:
      stem: बच्ची वर्ग और आयत के गुण बता देती है, पर वर्ग को आयत नहीं मानती। वह वैन हीले के किस स्तर पर है?
      options: [विश्लेषण, दृश्यीकरण, अनौपचारिक निगमन, औपचारिक निगमन]
      solution: विश्लेषण स्तर पर गुण पता होते हैं, पर उनके आपसी संबंध नहीं। एक श्रेणी का दूसरी में समावेश अनौपचारिक निगमन में समझ आता है।
  - id: maths-pedagogy-055
    topicId: teaching-primary-mathematics
    level: hard
    en:
      stem: Which question shows division as equal grouping (measurement) rather than equal sharing?
      options: [How many bags of 4 can 20 guavas fill?, What does each of 4 children get from 20 guavas?, How long is each of 4 equal parts of 20 m?, How many are in each row if 20 pupils form 4 rows?]
      solution: In grouping, the size of each group is known and the number of groups is sought. In sharing it is the other way round.
    hi:
      stem: कौन-सा प्रश्न भाग को बराबर बाँटने के बजाय समान समूह बनाने के रूप में दिखाता है?
      options: [20 अमरूदों से 4 अमरूद वाली कितनी थैलियाँ भरेंगी?, 20 अमरूद 4 बच्चों में बँटें तो हर एक को कितने मिलेंगे?, 20 मीटर के 4 बराबर टुकड़ों में हर टुकड़ा कितना है?, 20 बच्चों की 4 बराबर कतारों में हर कतार में कितने हैं?]
      solution: समूहन में हर समूह का आकार पता होता है और समूहों की संख्या खोजी जाती है। बाँटने में इसका उलटा होता है।
  - id: maths-pedagogy-056
    topicId: teaching-primary-mathematics
    level: hard
    en:
      stem: ‘How many outfits can be made from 3 shirts and 4 trousers?’ Which meaning of multiplication is this?
      options: [Cartesian product, Equal groups, Multiplicative comparison, Constant rate]
      solution: Each shirt is paired with each pair of trousers, giving 12 combinations. A table or tree diagram makes this visible.
    hi:
      stem: ‘3 कमीज़ों और 4 पतलूनों से कितनी पोशाकें बनेंगी?’ यह गुणा का कौन-सा अर्थ है?
      options: [कार्तीय गुणन, समान समूह, गुणात्मक तुलना, स्थिर दर]
      solution: हर कमीज़ का हर पतलून से जोड़ा बनता है और 12 संयोजन मिलते हैं। तालिका या वृक्ष-आरेख से यह दिखाया जा सकता है।
  - id: maths-pedagogy-057
    topicId: teaching-primary-mathematics
    level: hard
    en:
      stem: Which problem structure do young children usually find hardest?
      options: [□ + 3 = 8, 5 + 3 = □, 8 − 3 = □, 5 + □ = 8]
      solution: When the starting amount is unknown, the child cannot act the story out directly with counters.
    hi:
      stem: छोटे बच्चों को प्रायः किस संरचना का सवाल सबसे कठिन लगता है?
      options: [□ + 3 = 8, 5 + 3 = □, 8 − 3 = □, 5 + □ = 8]
      solution: आरंभिक मात्रा अज्ञात हो, तो बच्चा गोटियों से स्थिति को सीधे करके नहीं देख पाता।
  - id: maths-pedagogy-058
    topicId: teaching-primary-mathematics
    level: hard
    en:
      stem: Which is a non-proportional model of tens and ones?
      options: [A spike abacus, Bundles of sticks, Strings of ten beads, Strips of squared paper]
      solution: A bead on the tens spike is no bigger than one on the ones spike. Such models should follow those in which a ten visibly contains ten ones.
    hi:
      stem: इकाई-दहाई का कौन-सा मॉडल गैर-आनुपातिक है?
      options: [छड़ों वाला गिनतारा, तीलियों के बंडल, दस-दस मोतियों की लड़ियाँ, वर्गांकित कागज़ की पट्टियाँ]
      solution: दहाई की छड़ का मोती इकाई के मोती से बड़ा नहीं होता। ऐसे मॉडल उनके बाद आने चाहिए जिनमें दहाई में दस इकाइयाँ दिखती हैं।
  - id: maths-pedagogy-059
    topicId: teaching-primary-mathematics
    level: hard
    en:
      stem: Teaching one concept through sticks, beads and blocks applies which of Dienes's principles?
      options: [Perceptual variability, Mathematical variability, The dynamic principle, The constructivity principle]
      solution: Changing the material while keeping the structure helps children to abstract the idea. It is also called multiple embodiment.
    hi:
      stem: एक ही अवधारणा को तीलियों, मोतियों और गुटकों से पढ़ाना डीन्स का कौन-सा सिद्धांत है?
      options: [प्रत्यक्षणात्मक विविधता, गणितीय विविधता, गतिशीलता का सिद्धांत, रचनात्मकता का सिद्धांत]
      solution: संरचना वही रखकर सामग्री बदलने से बच्चे विचार का अमूर्तन कर पाते हैं। इसे बहु-मूर्तरूपण भी कहते हैं।
  - id: maths-pedagogy-060
    topicId: teaching-primary-mathematics
    level: hard
    en:
      stem: Marking 3/4 as a point on a number line stresses which meaning of a fraction?
      options: [Measure, Operator, Ratio, Part of a set]
      solution: The point lies three steps of one-fourth from zero. Children see that a fraction is a number with a size of its own.
    hi:
      stem: संख्या रेखा पर 3/4 को बिंदु के रूप में दिखाना भिन्न के किस अर्थ पर बल देता है?
      options: [माप, संकारक, अनुपात, समूह का भाग]
      solution: यह बिंदु शून्य से एक-चौथाई के तीन कदम दूर है। बच्चे समझते हैं कि भिन्न भी एक संख्या है, जिसका अपना मान है।
  - id: maths-pedagogy-061
    topicId: teaching-primary-mathematics
    level: hard
    en:
      stem: A child finds 7 × 8 by adding 5 × 8 and 2 × 8. Which property is she using?
      options: [Distributive, Associative, Commutative, Closure]
      solution: She splits one factor and multiplies each part. The same idea underlies the standard method of long multiplication.
    hi:
      stem: बच्ची 7 × 8 निकालने के लिए 5 × 8 और 2 × 8 को जोड़ती है। वह किस गुण का उपयोग कर रही है?
      options: [वितरण, साहचर्य, क्रमविनिमेय, संवरक]
      solution: वह एक गुणनखंड को तोड़कर हर भाग का गुणा करती है। बड़ी संख्याओं के गुणा की मानक विधि भी इसी पर आधारित है।
  - id: maths-pedagogy-062
    topicId: maths-errors-and-assessment
    level: hard
    en:
      stem: In 8 + 4 = □ + 5, a child writes 12 in the box. The child takes ‘=’ to mean
      options: [write the answer next, both sides are the same, add all the numbers, find the difference]
      solution: The child reads the sign as a command to compute. A balance model shows it as a relation, which gives 7.
    hi:
      stem: 8 + 4 = □ + 5 में बच्चा खाने में 12 लिखता है। वह ‘=’ का क्या अर्थ ले रहा है?
      options: [अब उत्तर लिखो, दोनों पक्ष समान हैं, सारी संख्याएँ जोड़ो, अंतर निकालो]
      solution: बच्चा इस चिह्न को गणना का आदेश मानता है। तराज़ू का मॉडल इसे संबंध के रूप में दिखाता है, जिससे उत्तर 7 आता है।
  - id: maths-pedagogy-063
    topicId: maths-errors-and-assessment
    level: hard
    en:
      stem: A child thinks that a decimal with more digits is always larger. Which comparison will expose this error?
      options: [0.6 and 0.25, 0.3 and 0.45, 0.2 and 0.75, 0.1 and 0.125]
      solution: Only here is the shorter decimal the larger one. In the other pairs the faulty rule happens to give the right answer.
    hi:
      stem: बच्चा मानता है कि अधिक अंकों वाली दशमलव संख्या हमेशा बड़ी होती है। कौन-सी तुलना इस त्रुटि को उजागर करेगी?
      options: [0.6 और 0.25, 0.3 और 0.45, 0.2 और 0.75, 0.1 और 0.125]
      solution: केवल इसी जोड़े में कम अंकों वाली संख्या बड़ी है। शेष में गलत नियम से भी संयोगवश सही उत्तर आ जाता है।
  - id: maths-pedagogy-064
    topicId: maths-errors-and-assessment
    level: hard
    en:
      stem: A child writes 612 ÷ 6 = 12 and 816 ÷ 8 = 12. The recurring error is
      options: [omitting zero in the quotient, ignoring the final remainder, interchanging divisor and dividend, recalling the tables wrongly]
      solution: Both quotients should be 102. When the tens cannot be shared, a zero must hold the tens place.
    hi:
      stem: बच्चा 612 ÷ 6 = 12 और 816 ÷ 8 = 12 लिखता है। वह कौन-सी त्रुटि दोहरा रहा है?
      options: [भागफल में शून्य छोड़ना, अंतिम शेषफल की अनदेखी, भाजक और भाज्य की अदला-बदली, पहाड़े गलत याद करना]
      solution: दोनों भागफल 102 होने चाहिए। जब दहाइयाँ बँट न सकें, तब दहाई के स्थान पर शून्य रखना होता है।
  - id: maths-pedagogy-065
    topicId: maths-errors-and-assessment
    level: hard
    en:
      stem: Asked how many buses of 40 seats are needed for 130 children, a pupil answers ‘3, remainder 10’. The weakness lies in
      options: [interpreting the result, choosing the operation, carrying out the division, reading the given numbers]
      solution: The division is right, but the remaining 10 children also need a bus. In context the answer is 4.
    hi:
      stem: 130 बच्चों के लिए 40 सीटों वाली कितनी बसें चाहिए, इसका उत्तर छात्र ‘3, शेष 10’ देता है। कमी किसमें है?
      options: [परिणाम की व्याख्या में, संक्रिया के चुनाव में, भाग की क्रिया करने में, दी गई संख्याएँ पढ़ने में]
      solution: भाग सही है, पर बचे 10 बच्चों को भी बस चाहिए। संदर्भ के अनुसार उत्तर 4 है।
  - id: maths-pedagogy-066
    topicId: maths-errors-and-assessment
    level: hard
    en:
      stem: A child believes that equal perimeters mean equal areas. Which pair of rectangles challenges this?
      options: [1 × 5 and 3 × 3, 2 × 6 and 3 × 4, 2 × 4 and 4 × 2, 2 × 2 and 3 × 3]
      solution: Both have a perimeter of 12 units, but their areas are 5 and 9 square units. A pair with unequal perimeters cannot test the belief.
    hi:
      stem: बच्चा मानता है कि परिमाप समान हो तो क्षेत्रफल भी समान होगा। आयतों का कौन-सा जोड़ा इसे चुनौती देता है?
      options: [1 × 5 और 3 × 3, 2 × 6 और 3 × 4, 2 × 4 और 4 × 2, 2 × 2 और 3 × 3]
      solution: दोनों का परिमाप 12 इकाई है, पर क्षेत्रफल 5 और 9 वर्ग इकाई हैं। असमान परिमाप वाले जोड़े से यह धारणा जाँची नहीं जा सकती।
  - id: maths-pedagogy-067
    topicId: maths-errors-and-assessment
    level: hard
    en:
      stem: Shown two equal angles, a child says that the one with longer arms is bigger. The child needs to see an angle as
      options: [an amount of turn, a pair of long lines, a region to be shaded, a distance between tips]
      solution: Opening a door or two hinged strips shows that an angle depends on rotation, whatever the length of its arms.
    hi:
      stem: दो बराबर कोण देखकर बच्चा लंबी भुजाओं वाले को बड़ा बताता है। उसे कोण को किस रूप में समझना होगा?
      options: [घुमाव की मात्रा, लंबी रेखाओं का जोड़ा, रंग भरने का क्षेत्र, सिरों के बीच की दूरी]
      solution: दरवाज़ा या जुड़ी हुई दो पट्टियाँ खोलने से दिखता है कि कोण घुमाव पर निर्भर है, भुजाओं की लंबाई पर नहीं।
  - id: maths-pedagogy-068
    topicId: maths-errors-and-assessment
    level: hard
    en:
      stem: Counting on her fingers, a child gets 6 + 3 = 8 and 7 + 4 = 10. She is most probably
      options: [including the first number while counting on, skipping one number while counting on, subtracting the second number instead, counting the last finger two times]
      solution: She says ‘six, seven, eight’ and so is always one short. Jumps on a number line show that the count begins with the next number.
    hi:
      stem: उँगलियों पर गिनकर बच्ची 6 + 3 = 8 और 7 + 4 = 10 निकालती है। वह संभवतः क्या कर रही है?
      options: [आगे गिनते समय पहली संख्या भी गिन रही है, आगे गिनते समय बीच की एक संख्या छोड़ रही है, दूसरी संख्या को घटा रही है, आखिरी उँगली दो बार गिन रही है]
      solution: वह ‘छह, सात, आठ’ बोलती है, इसलिए उत्तर हमेशा एक कम आता है। संख्या रेखा पर छलाँगें दिखाती हैं कि गिनती अगली संख्या से शुरू होती है।
  - id: maths-pedagogy-069
    topicId: maths-errors-and-assessment
    level: hard
    en:
      stem: A child writes 3 hours 20 minutes − 1 hour 40 minutes = 1 hour 80 minutes. The child has
      options: [regrouped at 100 instead of 60, regrouped at 60 instead of 100, left out the hours of one term, taken the smaller minutes from the larger]
      solution: The borrowed hour was treated as 100 minutes, as in base ten. It gives only 60, so the answer is 1 hour 40 minutes.
    hi:
      stem: बच्चा लिखता है, 3 घंटे 20 मिनट − 1 घंटा 40 मिनट = 1 घंटा 80 मिनट। उसने क्या किया है?
      options: [60 के बजाय 100 पर पुनर्समूहन, 100 के बजाय 60 पर पुनर्समूहन, एक पद के घंटों को छोड़ दिया, अधिक मिनटों में से कम मिनट घटाए]
      solution: उसने दाशमिक पद्धति की तरह उधार लिए घंटे को 100 मिनट मान लिया। उसमें 60 ही मिनट हैं, इसलिए उत्तर 1 घंटा 40 मिनट है।
  - id: maths-pedagogy-070
    topicId: nature-of-mathematics
    level: advanced
    en:
      stem: |-
        Which problems of school mathematics does NCF 2005 identify?
        1. A sense of fear and failure among many children
        2. Assessment that rewards mechanical computation
        3. Inadequate preparation of teachers
      options: ["1, 2 and 3", 1 and 2 only, 1 and 3 only, 2 and 3 only]
      solution: It names all three, along with a curriculum that disappoints both the talented minority and the non-participating majority.
    hi:
      stem: |-
        NCF 2005 स्कूली गणित की किन समस्याओं को चिह्नित करती है?
        1. अनेक बच्चों में भय और असफलता का भाव
        2. यांत्रिक गणना को बढ़ावा देने वाला आकलन
        3. शिक्षकों की अपर्याप्त तैयारी
      options: ["1, 2 और 3", केवल 1 और 2, केवल 1 और 3, केवल 2 और 3]
      solution: उसमें ये तीनों हैं। साथ ही वह ऐसी पाठ्यचर्या की बात करती है जो प्रतिभाशाली और पिछड़ रहे, दोनों तरह के बच्चों को निराश करती है।
  - id: maths-pedagogy-071
    topicId: nature-of-mathematics
    level: advanced
    en:
      stem: |-
        Assertion (A): Measuring many triangles proves that the angles of every triangle add up to 180°.
        Reason (R): A mathematical proof must cover all possible cases through logical argument.
      options: [A is false; R is true, A is true; R is false, Both are true; R explains A, Both are true; R does not explain A]
      solution: Measurement verifies only the cases tried, and only approximately. It can suggest a result, but deduction establishes it.
    hi:
      stem: |-
        अभिकथन (A): अनेक त्रिभुज मापने से सिद्ध हो जाता है कि हर त्रिभुज के कोणों का योग 180° है।
        कारण (R): गणितीय उपपत्ति को तर्क द्वारा सभी संभव स्थितियों पर लागू होना चाहिए।
      options: [A गलत है; R सही है, A सही है; R गलत है, दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती]
      solution: मापन केवल जाँचे गए उदाहरणों का, वह भी लगभग, सत्यापन करता है। उससे परिणाम सूझ सकता है, पर सिद्ध निगमन से होता है।
  - id: maths-pedagogy-072
    topicId: nature-of-mathematics
    level: advanced
    en:
      stem: |-
        Match the activities with the mathematical processes.
        1. Finding the cheapest way to buy notebooks
        2. Imagining how a box looks from above
        3. Showing one story as a picture and as a sum
        a. Optimisation
        b. Representation
        c. Visualisation
      options: ["1-a, 2-c, 3-b", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a"]
      solution: Optimisation seeks the best option, visualisation forms mental images, and representation expresses an idea in different forms.
    hi:
      stem: |-
        गतिविधियों को गणितीय प्रक्रियाओं से सुमेलित कीजिए।
        1. कॉपियाँ खरीदने का सबसे सस्ता तरीका खोजना
        2. कल्पना करना कि डिब्बा ऊपर से कैसा दिखेगा
        3. एक कहानी को चित्र और सवाल के रूप में दिखाना
        a. इष्टतमीकरण
        b. निरूपण
        c. दृश्यीकरण
      options: ["1-a, 2-c, 3-b", "1-a, 2-b, 3-c", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a"]
      solution: इष्टतमीकरण सर्वोत्तम विकल्प खोजता है, दृश्यीकरण मानसिक चित्र बनाता है और निरूपण एक विचार को कई रूपों में व्यक्त करता है।
  - id: maths-pedagogy-073
    topicId: nature-of-mathematics
    level: advanced
    en:
      stem: |-
        Which statements about mathematics are correct?
        1. Intuition has a part in discovering results.
        2. A problem with one answer has only one valid method.
        3. Many cultures have contributed to it.
      options: [1 and 3 only, 2 and 3 only, 1 and 2 only, 3 only]
      solution: Results are often guessed before they are proved, and the subject has roots across the world. One answer can be reached by many sound methods.
    hi:
      stem: |-
        गणित के बारे में कौन-से कथन सही हैं?
        1. परिणामों की खोज में अंतःप्रज्ञा की भूमिका होती है।
        2. एक उत्तर वाले सवाल की एक ही मान्य विधि होती है।
        3. इसमें अनेक संस्कृतियों का योगदान है।
      options: [केवल 1 और 3, केवल 2 और 3, केवल 1 और 2, केवल 3]
      solution: परिणाम प्रायः सिद्ध होने से पहले सूझते हैं और गणित की जड़ें पूरे विश्व में हैं। एक उत्तर तक कई सही विधियों से पहुँचा जा सकता है।
  - id: maths-pedagogy-074
    topicId: nature-of-mathematics
    level: advanced
    en:
      stem: |-
        Which of these are conventions rather than logical necessities?
        1. Grouping in tens to write numbers
        2. Dividing a full turn into 360 degrees
        3. The product of two even numbers being even
      options: [1 and 2 only, 2 and 3 only, 1 only, "1, 2 and 3"]
      solution: The base and the degree are human choices that children must be told. The property of even numbers can be reasoned out.
    hi:
      stem: |-
        इनमें से कौन-सी बातें तार्किक अनिवार्यता न होकर परिपाटी हैं?
        1. संख्याएँ लिखने के लिए दस-दस के समूह बनाना
        2. पूरे चक्कर को 360 अंशों में बाँटना
        3. दो सम संख्याओं का गुणनफल सम होना
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1, "1, 2 और 3"]
      solution: आधार और अंश मनुष्य के चुनाव हैं, जो बच्चों को बताने पड़ते हैं। सम संख्याओं का गुण तर्क से निकाला जा सकता है।
  - id: maths-pedagogy-075
    topicId: nature-of-mathematics
    level: advanced
    en:
      stem: |-
        Assertion (A): Hindi-speaking beginners may write 53 on hearing the number name for 35.
        Reason (R): In such Hindi number names the ones are spoken before the tens.
      options: [Both are true; R explains A, Both are true; R does not explain A, A is true; R is false, A is false; R is true]
      solution: In ‘paintees’ the part meaning five comes first, but it is written second. The structure of a language can thus affect number learning.
    hi:
      stem: |-
        अभिकथन (A): हिंदीभाषी छोटे बच्चे 35 का नाम सुनकर 53 लिख सकते हैं।
        कारण (R): हिंदी के ऐसे संख्या-नामों में इकाई दहाई से पहले बोली जाती है।
      options: [दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती, A सही है; R गलत है, A गलत है; R सही है]
      solution: ‘पैंतीस’ में पाँच वाला अंश पहले बोला जाता है, पर लिखा बाद में जाता है। इस तरह भाषा की संरचना संख्या सीखने को प्रभावित करती है।
  - id: maths-pedagogy-076
    topicId: nature-of-mathematics
    level: advanced
    en:
      stem: |-
        Match the behaviours with the strands of mathematical proficiency.
        1. Calculating accurately and flexibly
        2. Justifying a conclusion
        3. Seeing mathematics as worthwhile
        a. Adaptive reasoning
        b. Procedural fluency
        c. Productive disposition
      options: ["1-b, 2-a, 3-c", "1-a, 2-b, 3-c", "1-a, 2-c, 3-b", "1-c, 2-b, 3-a"]
      solution: These are three of five interwoven strands. The other two are conceptual understanding and strategic competence.
    hi:
      stem: |-
        व्यवहारों को गणितीय दक्षता के घटकों से सुमेलित कीजिए।
        1. शुद्धता और लचीलेपन से गणना करना
        2. निष्कर्ष का औचित्य बताना
        3. गणित को सार्थक मानना
        a. अनुकूली तर्कणा
        b. प्रक्रियात्मक प्रवाह
        c. सकारात्मक मनोवृत्ति
      options: ["1-b, 2-a, 3-c", "1-a, 2-b, 3-c", "1-a, 2-c, 3-b", "1-c, 2-b, 3-a"]
      solution: ये आपस में गुँथे पाँच घटकों में से तीन हैं। शेष दो अवधारणात्मक समझ और युक्ति बनाने की क्षमता हैं।
  - id: maths-pedagogy-077
    topicId: nature-of-mathematics
    level: advanced
    en:
      stem: |-
        Which practices promote equity in a mathematics class?
        1. Reserving rich problems for quick calculators
        2. Using tasks that can be entered at several levels
        3. Letting children explain in their home language
      options: [2 and 3 only, 1 and 2 only, 1 and 3 only, 2 only]
      solution: Every child should meet significant mathematics. Accessible tasks and a familiar language let all reason, while selection by speed shuts many out.
    hi:
      stem: |-
        गणित की कक्षा में कौन-से व्यवहार समता को बढ़ावा देते हैं?
        1. गहरे सवाल तेज़ गणना करने वालों के लिए रखना
        2. ऐसे कार्य देना जो कई स्तरों से शुरू किए जा सकें
        3. बच्चों को घर की भाषा में समझाने देना
      options: [केवल 2 और 3, केवल 1 और 2, केवल 1 और 3, केवल 2]
      solution: हर बच्चे को सार्थक गणित मिलना चाहिए। सुलभ कार्य और परिचित भाषा सबको तर्क का अवसर देते हैं, जबकि गति से चयन कई बच्चों को बाहर कर देता है।
  - id: maths-pedagogy-078
    topicId: teaching-primary-mathematics
    level: advanced
    en:
      stem: |-
        Arrange these in Bruner's order of representation.
        1. Writing 2 + 3 = 5
        2. Joining two heaps of pebbles
        3. Drawing two groups of dots
      options: ["2, 3, 1", "3, 2, 1", "2, 1, 3", "3, 1, 2"]
      solution: The order is enactive (action), iconic (image) and symbolic (notation). Symbols then stand for something that the child has done.
    hi:
      stem: |-
        इन्हें ब्रूनर के निरूपण-क्रम में रखिए।
        1. 2 + 3 = 5 लिखना
        2. कंकड़ों की दो ढेरियाँ मिलाना
        3. बिंदुओं के दो समूह बनाना
      options: ["2, 3, 1", "3, 2, 1", "2, 1, 3", "3, 1, 2"]
      solution: क्रम है—क्रियात्मक, दृश्यात्मक और प्रतीकात्मक। तब प्रतीक उस काम को दर्शाते हैं जो बच्चा स्वयं कर चुका है।
  - id: maths-pedagogy-079
    topicId: teaching-primary-mathematics
    level: advanced
    en:
      stem: |-
        Arrange a pupil's actions according to Pólya's steps.
        1. Deciding to make a table
        2. Asking whether another method would work
        3. Restating what is asked
        4. Filling in the table
      options: ["3, 1, 4, 2", "1, 3, 4, 2", "3, 4, 1, 2", "1, 4, 3, 2"]
      solution: Pólya's steps are understanding the problem, devising a plan, carrying it out and looking back.
    hi:
      stem: |-
        छात्र के कार्यों को पोल्या के चरणों के अनुसार रखिए।
        1. तालिका बनाने का निश्चय करना
        2. सोचना कि क्या दूसरी विधि भी चलती
        3. पूछी गई बात अपने शब्दों में कहना
        4. तालिका भरना
      options: ["3, 1, 4, 2", "1, 3, 4, 2", "3, 4, 1, 2", "1, 4, 3, 2"]
      solution: पोल्या के चरण हैं—समस्या समझना, योजना बनाना, उसे लागू करना और पीछे मुड़कर जाँचना।
  - id: maths-pedagogy-080
    topicId: teaching-primary-mathematics
    level: advanced
    en:
      stem: |-
        Arrange these in the usual sequence for teaching weight.
        1. Weighing a book in grams
        2. Holding two objects to find the heavier
        3. Converting grams to kilograms
        4. Balancing a book against marbles
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 1, 4, 3", "2, 1, 3, 4"]
      solution: Direct comparison establishes the attribute. Informal units come next, then standard units and the relations between them.
    hi:
      stem: |-
        इन्हें भार सिखाने के सामान्य क्रम में रखिए।
        1. किताब को ग्राम में तौलना
        2. दो वस्तुएँ उठाकर भारी वस्तु बताना
        3. ग्राम को किलोग्राम में बदलना
        4. किताब को कंचों से तौलना
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 1, 4, 3", "2, 1, 3, 4"]
      solution: सीधी तुलना से भार का गुण समझ आता है। फिर अमानक इकाइयाँ, मानक इकाइयाँ और उनके आपसी संबंध आते हैं।
  - id: maths-pedagogy-081
    topicId: teaching-primary-mathematics
    level: advanced
    en:
      stem: |-
        Arrange these strategies for 3 + 8 from the least to the most advanced.
        1. Starting at eight and counting three more
        2. Counting out both sets and then counting all
        3. Reasoning that eight and two make ten, and one more is eleven
        4. Starting at three and counting eight more
      options: ["2, 4, 1, 3", "2, 1, 4, 3", "4, 2, 1, 3", "4, 1, 2, 3"]
      solution: Children move from counting all to counting on from the first number, then from the larger, and finally to derived facts.
    hi:
      stem: |-
        3 + 8 की युक्तियों को आरंभिक से उन्नत के क्रम में रखिए।
        1. आठ से शुरू करके तीन आगे गिनना
        2. दोनों समूह बनाकर सबको शुरू से गिनना
        3. सोचना कि आठ और दो दस हुए, और एक मिलाकर ग्यारह
        4. तीन से शुरू करके आठ आगे गिनना
      options: ["2, 4, 1, 3", "2, 1, 4, 3", "4, 2, 1, 3", "4, 1, 2, 3"]
      solution: बच्चे सब गिनने से शुरू करते हैं, फिर पहली संख्या से और फिर बड़ी संख्या से आगे गिनते हैं। अंत में वे ज्ञात तथ्यों से उत्तर निकालते हैं।
  - id: maths-pedagogy-082
    topicId: teaching-primary-mathematics
    level: advanced
    en:
      stem: |-
        Match the stories with the structures of addition.
        1. A plant of 12 cm grows by 3 cm.
        2. A basket has 12 mangoes and 3 guavas.
        3. Anu is 12, and her brother is 3 years older.
        a. Comparison
        b. Augmentation
        c. Aggregation
      options: ["1-b, 2-c, 3-a", "1-a, 2-b, 3-c", "1-c, 2-a, 3-b", "1-a, 2-c, 3-b"]
      solution: Augmentation increases one quantity, aggregation combines two, and comparison relates one quantity to another.
    hi:
      stem: |-
        स्थितियों को जोड़ की संरचनाओं से सुमेलित कीजिए।
        1. 12 सेमी का पौधा 3 सेमी बढ़ता है।
        2. टोकरी में 12 आम और 3 अमरूद हैं।
        3. अनु 12 वर्ष की है और भाई उससे 3 वर्ष बड़ा है।
        a. तुलना
        b. संवर्धन
        c. एकत्रीकरण
      options: ["1-b, 2-c, 3-a", "1-a, 2-b, 3-c", "1-c, 2-a, 3-b", "1-a, 2-c, 3-b"]
      solution: संवर्धन में एक राशि बढ़ती है, एकत्रीकरण में दो राशियाँ मिलती हैं और तुलना में एक राशि दूसरी के सापेक्ष बताई जाती है।
  - id: maths-pedagogy-083
    topicId: teaching-primary-mathematics
    level: advanced
    en:
      stem: |-
        Assertion (A): Handling manipulatives does not by itself ensure understanding.
        Reason (R): Children must connect their actions on objects with mathematical ideas and symbols.
      options: [Both are true; R explains A, Both are true; R does not explain A, A is true; R is false, A is false; R is true]
      solution: Blocks can be moved as mechanically as digits. Talking about and recording the actions builds the connection.
    hi:
      stem: |-
        अभिकथन (A): केवल ठोस सामग्री का प्रयोग करने से समझ सुनिश्चित नहीं होती।
        कारण (R): बच्चों को वस्तुओं पर की गई क्रियाएँ गणितीय विचारों और प्रतीकों से जोड़नी होती हैं।
      options: [दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती, A सही है; R गलत है, A गलत है; R सही है]
      solution: गुटके भी अंकों की तरह यांत्रिक ढंग से खिसकाए जा सकते हैं। क्रियाओं पर बात करने और उन्हें लिखने से संबंध बनता है।
  - id: maths-pedagogy-084
    topicId: teaching-primary-mathematics
    level: advanced
    en:
      stem: |-
        Which statements agree with the van Hiele theory?
        1. Learners pass through the levels in order.
        2. Progress depends more on age than on instruction.
        3. Each level has its own language.
      options: [1 and 3 only, 1 and 2 only, 2 and 3 only, "1, 2 and 3"]
      solution: Progress depends chiefly on suitable experience, not on age. Teaching in the language of a higher level leads to memorising.
    hi:
      stem: |-
        कौन-से कथन वैन हीले के सिद्धांत के अनुरूप हैं?
        1. शिक्षार्थी स्तरों को क्रम से पार करते हैं।
        2. प्रगति शिक्षण से अधिक आयु पर निर्भर है।
        3. हर स्तर की अपनी भाषा होती है।
      options: [केवल 1 और 3, केवल 1 और 2, केवल 2 और 3, "1, 2 और 3"]
      solution: प्रगति आयु पर नहीं, मुख्यतः उपयुक्त अनुभवों पर निर्भर है। ऊँचे स्तर की भाषा में पढ़ाने पर बच्चे रटने लगते हैं।
  - id: maths-pedagogy-085
    topicId: teaching-primary-mathematics
    level: advanced
    en:
      stem: |-
        Three children work out 63 − 28. Which methods are valid?
        1. Subtract 30 and then add 2.
        2. Work out 65 − 30 instead.
        3. Subtract 30 and then subtract 2.
      options: [1 and 2 only, 2 and 3 only, 1 only, 2 only]
      solution: Taking away 30 removes 2 too many, so 2 must be returned. Adding 2 to both numbers keeps the difference; both methods give 35.
    hi:
      stem: |-
        तीन बच्चे 63 − 28 हल करते हैं। कौन-सी विधियाँ सही हैं?
        1. 30 घटाकर 2 जोड़ना।
        2. इसके बदले 65 − 30 निकालना।
        3. 30 घटाकर 2 और घटाना।
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1, केवल 2]
      solution: 30 घटाने पर 2 अधिक घट जाते हैं, इसलिए 2 लौटाने होंगे। दोनों संख्याओं में 2 जोड़ने से अंतर नहीं बदलता; दोनों विधियों से 35 आता है।
  - id: maths-pedagogy-086
    topicId: maths-errors-and-assessment
    level: advanced
    en:
      stem: A child writes 27 + 15 = 312 and 48 + 36 = 714. Using the same faulty method, what will the child write for 59 + 24?
      options: [713, 73, 83, 137]
      solution: The child writes each column total in full without regrouping. The tens give 7 and the ones give 13, hence 713.
    hi:
      stem: बच्चा 27 + 15 = 312 और 48 + 36 = 714 लिखता है। इसी गलत विधि से वह 59 + 24 का उत्तर क्या लिखेगा?
      options: [713, 73, 83, 137]
      solution: बच्चा पुनर्समूहन किए बिना हर स्तंभ का पूरा योग लिख देता है। दहाइयों से 7 और इकाइयों से 13 मिलता है, अतः 713।
  - id: maths-pedagogy-087
    topicId: maths-errors-and-assessment
    level: advanced
    en:
      stem: |-
        A pupil reads a word problem aloud correctly. Arrange the remaining stages of Newman's error analysis.
        1. Process skills
        2. Comprehension
        3. Encoding
        4. Transformation
      options: ["2, 4, 1, 3", "2, 1, 4, 3", "4, 2, 3, 1", "2, 3, 4, 1"]
      solution: The pupil must understand the question, turn it into mathematics, carry out the working and write the answer in an acceptable form.
    hi:
      stem: |-
        छात्र इबारती सवाल सही पढ़ लेता है। न्यूमैन के त्रुटि विश्लेषण के शेष चरणों को क्रम में रखिए।
        1. प्रक्रिया कौशल
        2. बोध
        3. कूटलेखन
        4. रूपांतरण
      options: ["2, 4, 1, 3", "2, 1, 4, 3", "4, 2, 3, 1", "2, 3, 4, 1"]
      solution: छात्र को प्रश्न समझना, उसे गणितीय रूप देना, गणना करना और उत्तर को मान्य रूप में लिखना होता है।
  - id: maths-pedagogy-088
    topicId: maths-errors-and-assessment
    level: advanced
    en:
      stem: A pupil writes 1/2 + 1/3 = 2/5. Which observation shows, without working out the sum, that this must be wrong?
      options: [2/5 is less than 1/2, 2/5 is more than 1/3, 2/5 is less than 1, 2/5 is in its lowest terms]
      solution: Adding a positive amount to a half must give more than a half. The pupil has added numerators and denominators separately.
    hi:
      stem: छात्र 1/2 + 1/3 = 2/5 लिखता है। योग निकाले बिना किस बात से पता चलता है कि यह अवश्य गलत है?
      options: [2/5 का मान 1/2 से कम है, 2/5 का मान 1/3 से अधिक है, 2/5 का मान 1 से कम है, 2/5 अपने सरलतम रूप में है]
      solution: आधे में कोई धनात्मक राशि जोड़ने पर आधे से अधिक मिलना चाहिए। छात्र ने अंश और हर अलग-अलग जोड़ दिए हैं।
  - id: maths-pedagogy-089
    topicId: maths-errors-and-assessment
    level: advanced
    en:
      stem: |-
        Match the errors with their types.
        1. Recalling 7 × 8 as 54
        2. Believing that any three pieces of a whole are thirds
        3. Forgetting to add the carried digit
        a. Conceptual
        b. Procedural
        c. Factual
      options: ["1-c, 2-a, 3-b", "1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c"]
      solution: A wrong number fact is factual, a wrong idea is conceptual and a missed step is procedural. Each needs a different remedy.
    hi:
      stem: |-
        त्रुटियों को उनके प्रकार से सुमेलित कीजिए।
        1. 7 × 8 को 54 याद रखना
        2. किसी वस्तु के कैसे भी तीन टुकड़ों को तिहाई मानना
        3. हासिल जोड़ना भूल जाना
        a. अवधारणात्मक
        b. प्रक्रियात्मक
        c. तथ्यात्मक
      options: ["1-c, 2-a, 3-b", "1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-b, 3-c"]
      solution: गलत संख्या-तथ्य तथ्यात्मक, गलत धारणा अवधारणात्मक और छूटा चरण प्रक्रियात्मक त्रुटि है। तीनों का उपचार अलग है।
  - id: maths-pedagogy-090
    topicId: maths-errors-and-assessment
    level: advanced
    en:
      stem: |-
        Assertion (A): An error that recurs in a regular pattern calls for more than extra drill.
        Reason (R): Such errors are random slips caused by carelessness.
      options: [A is true; R is false, A is false; R is true, Both are true; R explains A, Both are true; R does not explain A]
      solution: A regular pattern points to a faulty rule, not to chance. Drill without reteaching may only strengthen that rule.
    hi:
      stem: |-
        अभिकथन (A): एक ही ढर्रे पर बार-बार होने वाली त्रुटि के लिए केवल अधिक अभ्यास पर्याप्त नहीं है।
        कारण (R): ऐसी त्रुटियाँ लापरवाही से हुई आकस्मिक चूकें होती हैं।
      options: [A सही है; R गलत है, A गलत है; R सही है, दोनों सही; R से A की व्याख्या होती है, दोनों सही; R से A की व्याख्या नहीं होती]
      solution: नियमित ढर्रा संयोग का नहीं, गलत नियम का संकेत है। दोबारा समझाए बिना अभ्यास उसी नियम को पक्का कर सकता है।
  - id: maths-pedagogy-091
    topicId: maths-errors-and-assessment
    level: advanced
    en:
      stem: On a fractions item, 8 of the top 10 pupils and 3 of the bottom 10 pupils answer correctly. What is its discrimination index?
      options: [0.50, 0.55, 0.25, 0.80]
      solution: The index is (8 − 3) ÷ 10 = 0.50. The value 0.55 is the proportion of both groups who answered correctly, the difficulty index.
    hi:
      stem: भिन्न के एक प्रश्न को शीर्ष 10 में से 8 और सबसे नीचे के 10 में से 3 छात्र सही हल करते हैं। उसका विभेदन सूचकांक क्या है?
      options: [0.50, 0.55, 0.25, 0.80]
      solution: सूचकांक (8 − 3) ÷ 10 = 0.50 है। 0.55 दोनों समूहों में सही उत्तर देने वालों का अनुपात, यानी कठिनाई सूचकांक है।
  - id: maths-pedagogy-092
    topicId: maths-errors-and-assessment
    level: advanced
    en:
      stem: A child writes 34 × 12 = 102 and 23 × 13 = 92. Using the same faulty method, what will the child write for 41 × 12?
      options: [123, 492, 82, 53]
      solution: The child treats the tens digit of the multiplier as ones, and so adds 82 and 41 to get 123. An area model shows that the second part is 410.
    hi:
      stem: बच्चा 34 × 12 = 102 और 23 × 13 = 92 लिखता है। इसी गलत विधि से वह 41 × 12 का उत्तर क्या लिखेगा?
      options: [123, 492, 82, 53]
      solution: बच्चा गुणक की दहाई को इकाई मानता है, इसलिए 82 और 41 जोड़कर 123 पाता है। क्षेत्रफल मॉडल दिखाता है कि दूसरा भाग 410 है।
