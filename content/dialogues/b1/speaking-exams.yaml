- id: d-6400
  level: B1
  topic: Speaking Exams
  title: A skill that was hard to learn
  voices: { Examiner: male, Jimin: female }
  sentences:
    - id: s-6400-00
      speaker: Examiner
      english: I'd like you to describe a skill that was hard to learn.
      korean: 배우기 어려웠던 기술 하나를 설명해 주세요.
    - id: s-6400-01
      speaker: Jimin
      english: I'm going to talk about learning to ride a bike at thirty.
      korean: 서른 살에 자전거 타는 법을 배운 이야기를 하겠습니다.
    - id: s-6400-02
      speaker: Jimin
      english: I grew up on a steep hill, so I'd never had one.
      korean: 가파른 언덕 동네에서 자라서 자전거를 가져 본 적이 없었습니다.
    - id: s-6400-03
      speaker: Jimin
      english: I was so embarrassed that I only practiced after dark.
      korean: 너무 창피해서 해가 진 뒤에만 연습했습니다.
      notes:
        - phrase: so embarrassed that
          meaning: 너무 창피해서 ~하다
          explanation: so와 that으로 정도와 결과를 한 문장에 담으면 답변이 덜 끊겨요.
    - id: s-6400-04
      speaker: Jimin
      english: The hardest part was trusting that I wouldn't fall.
      korean: 가장 어려운 점은 넘어지지 않을 거라고 믿는 것이었습니다.
    - id: s-6400-05
      speaker: Jimin
      english: I was about to give up when a little boy gave me some advice.
      korean: 막 포기하려던 참에 어린 남자아이가 조언을 해 줬습니다.
      notes:
        - phrase: was about to
          meaning: 막 ~하려던 참이었다
          explanation: 뒤에 when을 이어 이야기의 전환점을 만들 수 있어요.
    - id: s-6400-06
      speaker: Jimin
      english: He told me to look ahead instead of at my feet.
      korean: 발이 아니라 앞을 보라고 했습니다.
    - id: s-6400-07
      speaker: Jimin
      english: Believe it or not, I rode across the whole park that night.
      korean: 믿기 어려우시겠지만 그날 밤 공원 끝까지 달렸습니다.
      notes:
        - phrase: Believe it or not
          meaning: 믿기 어렵겠지만
          explanation: 뜻밖의 사실을 말하기 직전에 듣는 사람의 관심을 끌어요.
    - id: s-6400-08
      speaker: Examiner
      english: Thank you. Do you still ride these days?
      korean: 고맙습니다. 요즘도 타나요?
    - id: s-6400-09
      speaker: Jimin
      english: Yes, I've been riding to work ever since.
      korean: 네, 그 뒤로 줄곧 자전거로 출근하고 있습니다.
      notes:
        - phrase: ever since
          meaning: 그 뒤로 줄곧
          explanation: 현재 완료와 함께 써서 경험담을 지금과 이어 마무리해요.
    - id: s-6400-10
      speaker: Jimin
      english: It taught me that it's never too late to start.
      korean: 시작하기에 늦은 때는 없다는 걸 배웠습니다.

- id: d-6401
  level: B1
  topic: Speaking Exams
  title: Could you put that another way?
  voices: { Minho: male, Examiner: female }
  sentences:
    - id: s-6401-00
      speaker: Minho
      english: I'm not sure I follow, so could you put that another way?
      korean: 제대로 이해했는지 모르겠는데, 다르게 말씀해 주시겠습니까?
      notes:
        - phrase: put that another way
          meaning: 다른 말로 표현하다
          explanation: 여기서 put은 '말하다'예요. 같은 문장을 다시 들어도 모를 것 같을 때 써요.
    - id: s-6401-01
      speaker: Examiner
      english: Certainly, I'm asking why some people don't like trying new things.
      korean: 물론이죠, 왜 어떤 사람들은 새로운 시도를 싫어하는지 묻는 거예요.

- id: d-6402
  level: B1
  topic: Speaking Exams
  title: It sounds memorized
  voices: { Coach: female, Dohyun: male }
  sentences:
    - id: s-6402-00
      speaker: Dohyun
      english: My hometown is a vibrant city with a rich cultural heritage.
      korean: 제 고향은 풍부한 문화유산을 지닌 활기찬 도시입니다.
    - id: s-6402-01
      speaker: Coach
      english: Let me stop you there. Did you learn that by heart?
      korean: 거기서 잠깐 끊을게요. 그거 외우신 거예요?
      notes:
        - phrase: by heart
          meaning: 외워서
          explanation: learn이나 know와 함께 써서 보지 않고도 그대로 말할 수 있다는 뜻이에요.
    - id: s-6402-02
      speaker: Dohyun
      english: Yes, I've memorized forty answers. How could you tell?
      korean: 네, 답변을 마흔 개 외웠어요. 어떻게 아셨어요?
      notes:
        - phrase: How could you tell
          meaning: 어떻게 알았어요?
          explanation: can과 함께 쓰는 tell은 낌새로 알아챈다는 뜻이에요.
    - id: s-6402-03
      speaker: Coach
      english: Your voice went flat, and you were staring at the ceiling.
      korean: 목소리에 높낮이가 없어졌고 천장만 보고 계셨어요.
    - id: s-6402-04
      speaker: Coach
      english: Examiners hear that every day, and it can lower your score.
      korean: 시험관은 그런 걸 매일 듣고, 그러면 점수가 깎일 수 있어요.
    - id: s-6402-05
      speaker: Dohyun
      english: But without a script, I'm afraid I'll have nothing to say.
      korean: 하지만 대본이 없으면 할 말이 없을까 봐 겁나요.
    - id: s-6402-06
      speaker: Coach
      english: If I visited your hometown, where would you take me first?
      korean: 제가 고향에 놀러 가면 어디부터 데려가시겠어요?
    - id: s-6402-07
      speaker: Dohyun
      english: Probably to the harbor, where my aunt sells grilled fish.
      korean: 아마 항구요, 거기서 저희 이모가 생선구이를 파세요.
    - id: s-6402-08
      speaker: Dohyun
      english: You can smell it as soon as you get off the train.
      korean: 기차에서 내리자마자 그 냄새가 나요.
      notes:
        - phrase: as soon as
          meaning: ~하자마자
          explanation: 두 as가 모두 약해져서 '어수너즈'처럼 빠르게 지나가요.
    - id: s-6402-09
      speaker: Coach
      english: That's a much better answer, and nobody else has it.
      korean: 그게 훨씬 좋은 답이고, 다른 누구에게도 없는 답이에요.
    - id: s-6402-10
      speaker: Dohyun
      english: So I should remember a few key words rather than whole sentences?
      korean: 그럼 문장 전체보다는 핵심 단어 몇 개를 기억하면 되나요?
      notes:
        - phrase: rather than
          meaning: ~보다는
          explanation: 둘 중 앞의 것을 택하고 뒤의 것을 버릴 때 써요.
    - id: s-6402-11
      speaker: Coach
      english: Right, three words for each topic, and no more.
      korean: 맞아요, 주제마다 세 단어, 그 이상은 안 돼요.

- id: d-6403
  level: B1
  topic: Speaking Exams
  title: "Role-play: the wrong desk arrived"
  voices: { Examiner: male, Seoyeon: female }
  sentences:
    - id: s-6403-00
      speaker: Examiner
      english: The desk you ordered has arrived, but there's a problem, so call the store.
      korean: 주문한 책상이 왔는데 문제가 있으니 매장에 전화하세요.
    - id: s-6403-01
      speaker: Seoyeon
      english: Hello, I ordered a white desk, but I was sent a black one.
      korean: 안녕하세요, 흰 책상을 주문했는데 검은 게 왔어요.
    - id: s-6403-02
      speaker: Seoyeon
      english: To make matters worse, one of the legs is missing.
      korean: 설상가상으로 다리도 하나 없어요.
      notes:
        - phrase: To make matters worse
          meaning: 설상가상으로
          explanation: 첫 번째 문제에 더 나쁜 문제를 얹을 때 써요.
    - id: s-6403-03
      speaker: Examiner
      english: I apologize, but the white one is out of stock until June.
      korean: 죄송하지만 흰색은 6월까지 품절입니다.
    - id: s-6403-04
      speaker: Seoyeon
      english: Would it be possible to get the one in your showroom?
      korean: 매장에 전시된 것을 받을 수는 없을까요?
      notes:
        - phrase: Would it be possible to
          meaning: ~할 수 있을까요?
          explanation: 들어주기 어려울 수도 있는 부탁을 정중하게 꺼내는 틀이에요.
    - id: s-6403-05
      speaker: Examiner
      english: I'd have to ask my manager about that.
      korean: 그건 점장님께 여쭤봐야 합니다.
    - id: s-6403-06
      speaker: Seoyeon
      english: Please do. Otherwise, I'd like a full refund.
      korean: 그렇게 해 주세요. 안 되면 전액 환불받고 싶어요.
      notes:
        - phrase: Otherwise
          meaning: 그렇지 않으면
          explanation: 첫 번째 안이 안 될 때의 두 번째 안을 한 단어로 이어 줘요.

- id: d-6404
  level: B1
  topic: Speaking Exams
  title: Three questions about music
  voices: { Examiner: female, Taeyang: male }
  sentences:
    - id: s-6404-00
      speaker: Examiner
      english: You indicated in the survey that you like listening to music.
      korean: 설문에서 음악 감상을 좋아한다고 표시하셨네요.
      notes:
        - phrase: indicated
          meaning: 표시했다
          explanation: 설문이나 서류에서 밝혔다는 뜻의 격식 있는 말로, 시험 문제에 자주 나와요.
    - id: s-6404-01
      speaker: Examiner
      english: What do you listen to, and when?
      korean: 무엇을 언제 듣나요?
    - id: s-6404-02
      speaker: Taeyang
      english: It depends on my mood, but it's mostly jazz these days.
      korean: 기분에 따라 다르지만 요즘은 주로 재즈를 듣습니다.
      notes:
        - phrase: It depends on
          meaning: ~에 따라 다르다
          explanation: 여기서 끝내지 말고 구체적인 경우를 하나 덧붙여야 좋은 답이 돼요.
    - id: s-6404-03
      speaker: Taeyang
      english: It helps me wind down while I'm doing the dishes.
      spoken: It helps me wined down while I'm doing the dishes.
      korean: 설거지하면서 긴장을 푸는 데 도움이 됩니다.
      notes:
        - phrase: wind down
          meaning: 긴장을 풀다
          explanation: 감긴 태엽이 풀리는 모습에서 왔어요. wind는 '와인드'로 읽어요.
    - id: s-6404-04
      speaker: Examiner
      english: How has your taste changed since you were young?
      korean: 어릴 때와 비교해 취향이 어떻게 바뀌었나요?
    - id: s-6404-05
      speaker: Taeyang
      english: Back in high school, I wouldn't listen to anything but rock.
      korean: 고등학교 때는 록 말고는 아무것도 들으려 하지 않았습니다.
      notes:
        - phrase: anything but rock
          meaning: 록 말고는 아무것도
          explanation: 부정문과 함께 쓰면 오직 그것뿐이라는 뜻이라 only보다 고집스러운 느낌이 나요.
    - id: s-6404-06
      speaker: Taeyang
      english: The louder it was, the more I liked it.
      korean: 시끄러울수록 더 좋아했습니다.
      notes:
        - phrase: The louder
          meaning: 더 시끄러울수록
          explanation: the와 비교급을 두 번 나란히 쓰면 '~할수록 더 ~하다'가 돼요.
    - id: s-6404-07
      speaker: Taeyang
      english: Then I worked at a café where the owner only played jazz.
      korean: 그러다 사장님이 재즈만 트는 카페에서 일했습니다.
    - id: s-6404-08
      speaker: Taeyang
      english: I hated it at first, but it slowly grew on me.
      korean: 처음에는 싫었는데 점점 좋아졌습니다.
      notes:
        - phrase: grew on me
          meaning: 점점 좋아졌다
          explanation: 좋아지게 된 대상이 주어예요. 처음에는 별로였다는 뜻이 깔려 있어요.
    - id: s-6404-09
      speaker: Examiner
      english: Finally, tell me about a memorable live performance.
      spoken: Finally, tell me about a memorable lighve performance.
      korean: 마지막으로 기억에 남는 라이브 공연에 대해 말해 주세요.
    - id: s-6404-10
      speaker: Taeyang
      english: Last fall, I was at a small club when the power went out.
      korean: 지난가을 작은 클럽에 있을 때 정전이 됐습니다.
    - id: s-6404-11
      speaker: Taeyang
      english: We all thought the show would be canceled.
      korean: 모두 공연이 취소될 줄 알았습니다.
    - id: s-6404-12
      speaker: Examiner
      english: And what happened next?
      korean: 그래서 그다음엔 어떻게 됐나요?
    - id: s-6404-13
      speaker: Taeyang
      english: The band just kept playing in the dark, without microphones.
      korean: 밴드가 어둠 속에서 마이크 없이 그냥 연주를 계속했습니다.
    - id: s-6404-14
      speaker: Taeyang
      english: Everyone went so quiet that I could hear the pianist breathing.
      korean: 다들 어찌나 조용해졌는지 피아니스트의 숨소리까지 들렸습니다.
    - id: s-6404-15
      speaker: Taeyang
      english: It was by far the best concert I've ever been to.
      korean: 지금까지 가 본 공연 중 단연 최고였습니다.
      notes:
        - phrase: by far
          meaning: 단연코
          explanation: 최상급 앞에 붙여 2등과 차이가 크다는 것을 강조해요.
    - id: s-6404-16
      speaker: Examiner
      english: Thank you. Now let's move on to another topic.
      korean: 고맙습니다. 이제 다른 주제로 넘어가죠.

- id: d-6405
  level: B1
  topic: Speaking Exams
  title: Guessing what a picture shows
  voices: { Examiner: male, Hayoon: female }
  sentences:
    - id: s-6405-00
      speaker: Examiner
      english: Tell me what you think is going on in this photograph.
      korean: 이 사진에서 무슨 일이 벌어지고 있는 것 같은지 말해 주세요.
    - id: s-6405-01
      speaker: Hayoon
      english: The first thing I notice is a man sitting on a suitcase.
      korean: 가장 먼저 눈에 띄는 것은 여행 가방 위에 앉은 남자입니다.
      notes:
        - phrase: The first thing I notice
          meaning: 가장 먼저 눈에 띄는 것
          explanation: 사진의 중심인물부터 묘사를 시작할 때 쓰기 좋아요.
    - id: s-6405-02
      speaker: Hayoon
      english: He's leaning against a wall with his arms crossed.
      korean: 남자는 팔짱을 낀 채 벽에 기대어 있습니다.
      notes:
        - phrase: with his arms crossed
          meaning: 팔짱을 낀 채
          explanation: with 뒤에 신체 부위와 과거분사를 쓰면 자세를 덧붙일 수 있어요.
    - id: s-6405-03
      speaker: Hayoon
      english: Behind him, several people are looking up at a large screen.
      korean: 그 뒤로 여러 사람이 큰 화면을 올려다보고 있습니다.
    - id: s-6405-04
      speaker: Examiner
      english: Why do you think they're all waiting?
      korean: 왜 다들 기다리고 있는 것 같나요?
    - id: s-6405-05
      speaker: Hayoon
      english: Judging from the snow outside, their flight has been delayed.
      korean: 밖의 눈으로 보아 비행기가 지연된 것 같습니다.
      notes:
        - phrase: Judging from
          meaning: ~으로 미루어 보아
          explanation: 눈에 보이는 근거를 먼저 대고 추측을 이어요.
    - id: s-6405-06
      speaker: Hayoon
      english: There are five empty cups, so he must be getting tired of it.
      korean: 빈 컵이 다섯 개인 걸 보니 남자는 틀림없이 지쳐 가고 있을 겁니다.

- id: d-6406
  level: B1
  topic: Speaking Exams
  title: My mind went blank
  voices: { Suho: male, Clara: female }
  sentences:
    - id: s-6406-00
      speaker: Clara
      english: You look pale. Was the interview that bad?
      korean: 얼굴이 창백하네. 인터뷰가 그렇게 엉망이었어?
    - id: s-6406-01
      speaker: Suho
      english: She asked about my favorite tree, and my mind went blank.
      korean: 제일 좋아하는 나무를 묻는데 머릿속이 하얘졌어.
      notes:
        - phrase: my mind went blank
          meaning: 머릿속이 하얘졌다
          explanation: 영어로는 white가 아니라 '텅 빈'이라는 뜻의 blank를 써요.
    - id: s-6406-02
      speaker: Suho
      english: In the end, I talked about Christmas trees for a whole minute.
      korean: 결국 꼬박 1분 동안 크리스마스트리 얘기를 했어.
    - id: s-6406-03
      speaker: Clara
      english: They're testing your English, not your knowledge of trees.
      korean: 나무 지식이 아니라 영어를 보는 시험이잖아.

- id: d-6407
  level: B1
  topic: Speaking Exams
  title: A big company or a small one?
  voices: { Examiner: female, Jaeho: male }
  sentences:
    - id: s-6407-00
      speaker: Examiner
      english: Is it better to start your career at a large company or a small one?
      korean: 경력을 대기업과 작은 회사 중 어디서 시작하는 게 더 좋을까요?
    - id: s-6407-01
      speaker: Jaeho
      english: I'd say a small company is better, for two reasons.
      korean: 두 가지 이유에서 작은 회사가 더 낫다고 봅니다.
      notes:
        - phrase: I'd say
          meaning: ~라고 봅니다
          explanation: I think보다 조금 조심스러운 느낌으로 의견을 꺼내요.
    - id: s-6407-02
      speaker: Jaeho
      english: First of all, you get to try many different kinds of work.
      korean: 우선 여러 가지 일을 해 볼 기회가 있습니다.
      notes:
        - phrase: get to try
          meaning: 해 볼 기회가 있다
          explanation: get to 뒤에 동사가 오면 운 좋게 그럴 기회를 얻는다는 뜻이에요.
    - id: s-6407-03
      speaker: Jaeho
      english: For instance, my first company had only six employees.
      korean: 예를 들어 제 첫 회사는 직원이 여섯 명뿐이었습니다.
    - id: s-6407-04
      speaker: Jaeho
      english: Within a year, I had done sales, design, and even some accounting.
      korean: 1년 안에 영업, 디자인, 심지어 회계까지 해 봤습니다.
    - id: s-6407-05
      speaker: Jaeho
      english: Second, it's easier to get noticed when you do well.
      korean: 둘째, 일을 잘했을 때 눈에 띄기가 더 쉽습니다.
    - id: s-6407-06
      speaker: Examiner
      english: Don't large companies usually pay more, though?
      korean: 그래도 대기업이 보통 급여를 더 많이 주지 않나요?
    - id: s-6407-07
      speaker: Jaeho
      english: They do, and that's the main downside.
      korean: 그렇습니다, 그게 가장 큰 단점입니다.
      notes:
        - phrase: downside
          meaning: 단점
          explanation: 대체로 좋은 것의 아쉬운 면을 말해요. 반대는 upside예요.
    - id: s-6407-08
      speaker: Jaeho
      english: But at the beginning, experience is worth more than money.
      korean: 하지만 처음에는 경험이 돈보다 가치 있습니다.
    - id: s-6407-09
      speaker: Jaeho
      english: You can always move once you know what you're good at.
      korean: 자기가 뭘 잘하는지 알고 나면 언제든 옮길 수 있습니다.
    - id: s-6407-10
      speaker: Jaeho
      english: For these reasons, I'd recommend starting small.
      korean: 이런 이유로 작은 곳에서 시작하기를 권합니다.
      notes:
        - phrase: For these reasons
          meaning: 이런 이유들로
          explanation: 의견형 답변에서 결론으로 돌아간다는 신호예요.

- id: d-6408
  level: B1
  topic: Speaking Exams
  title: Why did she cut me off?
  voices: { Yena: female, Tutor: male }
  sentences:
    - id: s-6408-00
      speaker: Yena
      english: The examiner cut me off in the middle of a sentence.
      korean: 시험관이 문장 중간에 제 말을 끊었어요.
      notes:
        - phrase: cut me off
          meaning: 내 말을 끊었다
          explanation: 말을 도중에 자를 때 써요. 운전 중 끼어드는 것도 cut off예요.
    - id: s-6408-01
      speaker: Yena
      english: Does that mean my answer was bad?
      korean: 제 답변이 나빴다는 뜻인가요?
    - id: s-6408-02
      speaker: Tutor
      english: Not at all, she just has to stick to a strict schedule.
      korean: 전혀요, 정해진 시간을 엄격히 지켜야 해서 그런 것뿐이에요.
    - id: s-6408-03
      speaker: Tutor
      english: It usually means you had plenty to say.
      korean: 보통은 할 말이 충분했다는 뜻이에요.

- id: d-6409
  level: B1
  topic: Speaking Exams
  title: Comparing two ways to eat lunch
  voices: { Examiner: male, Arin: female }
  sentences:
    - id: s-6409-00
      speaker: Examiner
      english: Compare these two photos, and say how the people might be feeling.
      korean: 두 사진을 비교하고 사람들의 기분이 어떨지 말해 보세요.
    - id: s-6409-01
      speaker: Arin
      english: What they have in common is that people are having lunch.
      korean: 두 사진의 공통점은 사람들이 점심을 먹고 있다는 것입니다.
      notes:
        - phrase: have in common
          meaning: 공통점이 있다
          explanation: 비교 문제는 같은 점을 먼저 말하고 다른 점으로 넘어가면 정리가 쉬워요.
    - id: s-6409-02
      speaker: Arin
      english: The woman is eating at her desk, whereas the workers are outdoors.
      korean: 여자는 책상에서 먹고 있는 반면 인부들은 야외에 있습니다.
      notes:
        - phrase: whereas
          meaning: ~인 반면에
          explanation: 두 대상을 한 문장 안에서 대조해요. 뒤 음절을 세게 읽어요.
    - id: s-6409-03
      speaker: Arin
      english: She seems stressed, since she's still typing with one hand.
      korean: 여자는 한 손으로 계속 타자를 치는 걸 보니 스트레스를 받는 것 같습니다.
    - id: s-6409-04
      speaker: Arin
      english: The workers look as if someone has just told a joke.
      korean: 인부들은 누가 방금 농담을 한 것 같은 모습입니다.
      notes:
        - phrase: look as if
          meaning: 마치 ~인 것 같다
          explanation: 뒤에 문장을 이어서 사진에 안 나온 사정을 추측할 수 있어요.
    - id: s-6409-05
      speaker: Examiner
      english: Which lunch is more like your own?
      korean: 어느 쪽이 본인의 점심과 더 비슷한가요?
    - id: s-6409-06
      speaker: Arin
      english: The first one, unfortunately, but I'm trying to change that.
      korean: 안타깝게도 첫 번째인데, 바꾸려고 노력 중입니다.

- id: d-6410
  level: B1
  topic: Speaking Exams
  title: What should the town build?
  voices: { Examiner: male, Sujin: female, Rafael: male-2 }
  sentences:
    - id: s-6410-00
      speaker: Examiner
      english: A town has one empty building and several ideas for using it.
      korean: 어느 마을에 빈 건물이 하나 있고 활용 방안이 여러 가지 있어요.
    - id: s-6410-01
      speaker: Examiner
      english: Discuss the options together, and then choose the best one.
      korean: 선택지를 함께 논의한 다음 가장 좋은 것을 고르세요.
    - id: s-6410-02
      speaker: Sujin
      english: Would you like to start, or should I?
      korean: 먼저 하시겠어요, 아니면 제가 할까요?
    - id: s-6410-03
      speaker: Rafael
      english: I'll start. I think a gym would appeal to all ages.
      korean: 제가 할게요. 체육관이 모든 연령대의 관심을 끌 것 같아요.
      notes:
        - phrase: appeal to
          meaning: ~의 관심을 끌다
          explanation: 매력적인 대상이 주어예요. 자기를 내세운다는 '어필하다'와는 쓰임이 달라요.
    - id: s-6410-04
      speaker: Sujin
      english: I see what you mean, but people can exercise outside for free.
      korean: 무슨 말씀인지 알겠지만 운동은 밖에서 공짜로 할 수 있잖아요.
      notes:
        - phrase: I see what you mean
          meaning: 무슨 말인지 알겠어요
          explanation: 반대하기 전에 상대 의견을 들었다는 표시를 해 줘요.
    - id: s-6410-05
      speaker: Sujin
      english: What do you think about the childcare center?
      korean: 보육 시설은 어떻게 생각하세요?
    - id: s-6410-06
      speaker: Rafael
      english: It would be a huge help, but only for young families.
      korean: 큰 도움이 되겠지만 어린아이가 있는 가정에만 그렇죠.
    - id: s-6410-07
      speaker: Rafael
      english: And a movie theater would cost a fortune to run.
      korean: 그리고 영화관은 운영하는 데 돈이 엄청 들 거고요.
      notes:
        - phrase: cost a fortune
          meaning: 돈이 엄청 들다
          explanation: very expensive 대신 쓸 수 있는 구어예요. 여기서 fortune은 큰돈이에요.
    - id: s-6410-08
      speaker: Sujin
      english: I agree, so let's cross that one off the list.
      korean: 동의해요, 그럼 그건 목록에서 지우죠.
    - id: s-6410-09
      speaker: Rafael
      english: That leaves the library and the indoor market.
      korean: 그러면 도서관과 실내 시장이 남네요.
      notes:
        - phrase: That leaves
          meaning: 그러면 ~이 남는다
          explanation: 선택지를 지워 나간 뒤 남은 것을 정리할 때 써요.
    - id: s-6410-10
      speaker: Sujin
      english: Sorry to interrupt, but doesn't the town already have a library?
      korean: 말씀 중에 죄송한데, 마을에 도서관은 이미 있지 않나요?
    - id: s-6410-11
      speaker: Rafael
      english: You're right, it's on the map. I missed that.
      korean: 맞네요, 지도에 있네요. 그걸 못 봤어요.
    - id: s-6410-12
      speaker: Sujin
      english: A market would create jobs and bring people together.
      korean: 시장은 일자리를 만들고 사람들을 한데 모아 줄 거예요.
    - id: s-6410-13
      speaker: Rafael
      english: Especially in winter, when there's nowhere else to go.
      korean: 달리 갈 데가 없는 겨울에는 특히 그렇겠죠.
    - id: s-6410-14
      speaker: Examiner
      english: So have you reached a decision?
      korean: 그럼 결정을 내렸나요?
    - id: s-6410-15
      speaker: Rafael
      english: I still like the gym, but I'm happy to go with the market.
      korean: 저는 여전히 체육관이 좋지만 시장으로 해도 좋아요.
      notes:
        - phrase: go with
          meaning: ~으로 정하다
          explanation: 여러 선택지 중 하나를 고를 때 choose 대신 흔히 써요.
    - id: s-6410-16
      speaker: Sujin
      english: Then it's the market, with the gym as our second choice.
      korean: 그럼 시장으로 하고 체육관은 차선으로 할게요.

- id: d-6411
  level: B1
  topic: Speaking Exams
  title: Too many ums
  voices: { Coach: male, Bitna: female }
  sentences:
    - id: s-6411-00
      speaker: Coach
      english: Your ideas are good, but you make a Korean sound whenever you pause.
      korean: 내용은 좋은데 멈출 때마다 한국어 추임새가 나와요.
    - id: s-6411-01
      speaker: Bitna
      english: I don't even realize I'm doing it.
      korean: 제가 그러는 줄도 몰라요.
    - id: s-6411-02
      speaker: Coach
      english: Everyone needs thinking time, so let's fill it with English instead.
      korean: 생각할 시간은 누구나 필요하니까 그 자리를 영어로 채워 봐요.
    - id: s-6411-03
      speaker: Coach
      english: What's the best purchase you've made this year?
      korean: 올해 산 것 중에 제일 잘 산 게 뭐예요?
    - id: s-6411-04
      speaker: Bitna
      english: Well, that's a tough one. Let me think for a second.
      korean: 음, 그거 어려운 질문이네요. 잠깐 생각해 볼게요.
      notes:
        - phrase: that's a tough one
          meaning: 그거 어렵네요
          explanation: 생각할 시간을 버는 말이에요. 쉬운 질문에까지 쓰면 어색해요.
    - id: s-6411-05
      speaker: Bitna
      english: Off the top of my head, I'd say my electric blanket.
      korean: 지금 바로 떠오르는 걸로는 전기담요예요.
      notes:
        - phrase: Off the top of my head
          meaning: 당장 떠오르는 대로 말하면
          explanation: 깊이 생각하거나 확인하지 않은 답이라는 뜻이에요.
    - id: s-6411-06
      speaker: Coach
      english: That sounded natural, but don't overdo it.
      korean: 자연스럽게 들렸어요. 다만 너무 많이 쓰지는 마세요.
      notes:
        - phrase: overdo it
          meaning: 지나치게 하다
          explanation: 좋은 것도 도를 넘지 말라고 할 때 써요. 운동이나 일에도 통해요.
    - id: s-6411-07
      speaker: Bitna
      english: Got it, I'll use one or two in each answer.
      korean: 알겠어요, 답변마다 한두 개만 쓸게요.

- id: d-6412
  level: B1
  topic: Speaking Exams
  title: The meaning of my name
  voices: { Examiner: male, Haneul: female }
  sentences:
    - id: s-6412-00
      speaker: Examiner
      english: Does your name have any special meaning?
      korean: 이름에 특별한 뜻이 있나요?
    - id: s-6412-01
      speaker: Haneul
      english: Yes, it means sky, and it was my grandfather who chose it.
      korean: 네, 하늘이라는 뜻이고 지어 주신 분은 할아버지입니다.
      notes:
        - phrase: it was my grandfather who
          meaning: ~한 분은 할아버지였다
          explanation: it was와 who 사이에 강조하고 싶은 사람을 넣어요.
    - id: s-6412-02
      speaker: Examiner
      english: Would you ever consider changing it?
      korean: 혹시 이름을 바꿀 생각도 있나요?
    - id: s-6412-03
      speaker: Haneul
      english: No, it suits me, especially now that I'm training to be a pilot.
      korean: 아니요, 저에게 잘 어울리고 조종사 훈련을 받는 지금은 특히 그렇습니다.

- id: d-6413
  level: B1
  topic: Speaking Exams
  title: Solve the caller's problem
  voices: { Caller: female, Yongjun: male }
  sentences:
    - id: s-6413-00
      speaker: Caller
      english: Listen to my message, and then respond as the hotel manager.
      korean: 제 메시지를 듣고 호텔 지배인으로서 답하세요.
    - id: s-6413-01
      speaker: Caller
      english: I booked your meeting room for thirty people this Friday.
      korean: 이번 금요일에 30명이 쓸 회의실을 예약했는데요.
    - id: s-6413-02
      speaker: Caller
      english: Now fifty are coming, and I can't change the date.
      korean: 이제 50명이 오게 됐고 날짜는 바꿀 수가 없어요.
    - id: s-6413-03
      speaker: Yongjun
      english: Hello, this is the manager, returning your call.
      korean: 안녕하세요, 지배인입니다. 전화 주신 건으로 연락드립니다.
      notes:
        - phrase: returning your call
          meaning: 전화 주셔서 연락드립니다
          explanation: 부재중에 받은 전화나 메시지에 답할 때 쓰는 업무 표현이에요.
    - id: s-6413-04
      speaker: Yongjun
      english: I understand that you need space for twenty more guests.
      korean: 스무 분이 더 들어갈 공간이 필요하신 것으로 알고 있습니다.
      notes:
        - phrase: I understand that
          meaning: ~인 것으로 알고 있습니다
          explanation: 해결책을 내기 전에 상대의 문제를 요약해 확인하는 말이에요.
    - id: s-6413-05
      speaker: Yongjun
      english: Unfortunately, our largest room is already booked that morning.
      korean: 안타깝게도 가장 큰 방은 그날 오전에 이미 예약돼 있습니다.
    - id: s-6413-06
      speaker: Yongjun
      english: However, it will be available from one o'clock.
      korean: 하지만 1시부터는 이용하실 수 있습니다.
    - id: s-6413-07
      speaker: Yongjun
      english: If that doesn't work for you, we could use the restaurant instead.
      korean: 그게 어려우시면 대신 식당을 쓰실 수도 있습니다.
      notes:
        - phrase: work for you
          meaning: 사정에 맞다
          explanation: 시간이나 방안이 상대에게 괜찮은지 말할 때 work를 써요.
    - id: s-6413-08
      speaker: Yongjun
      english: We'd set up a screen there at no extra charge.
      korean: 그곳에 추가 요금 없이 스크린을 설치해 드리겠습니다.
      notes:
        - phrase: at no extra charge
          meaning: 추가 요금 없이
          explanation: 공짜로 해 준다는 '서비스'는 영어로 service가 아니라 이렇게 말해요.
    - id: s-6413-09
      speaker: Yongjun
      english: Please let me know which you prefer by tomorrow.
      korean: 어느 쪽이 좋으신지 내일까지 알려 주십시오.
    - id: s-6413-10
      speaker: Caller
      english: Thank you. Your response has been recorded.
      korean: 고맙습니다. 답변이 녹음되었습니다.

- id: d-6414
  level: B1
  topic: Speaking Exams
  title: How banks have changed
  voices: { Examiner: female, Seungwoo: male }
  sentences:
    - id: s-6414-00
      speaker: Examiner
      english: How are banks today different from the ones in your childhood?
      korean: 요즘 은행은 어릴 때의 은행과 어떻게 다른가요?
    - id: s-6414-01
      speaker: Seungwoo
      english: When I was little, my mom would take me there every month.
      korean: 제가 어렸을 때는 어머니가 매달 저를 은행에 데려가시곤 했습니다.
      notes:
        - phrase: would take me
          meaning: 나를 데려가곤 했다
          explanation: 추억을 말할 때의 would는 과거에 되풀이하던 행동을 나타내요.
    - id: s-6414-02
      speaker: Seungwoo
      english: We had to wait for ages just to pay the bills.
      korean: 공과금 하나 내려고 한참을 기다려야 했습니다.
      notes:
        - phrase: for ages
          meaning: 한참 동안
          explanation: for a long time을 과장해서 말하는 구어예요.
    - id: s-6414-03
      speaker: Seungwoo
      english: Nowadays, I can do the same thing in bed in ten seconds.
      korean: 요즘은 같은 일을 침대에서 10초면 할 수 있습니다.
    - id: s-6414-04
      speaker: Examiner
      english: Has anything been lost along the way?
      korean: 그러는 사이에 잃은 것도 있나요?
    - id: s-6414-05
      speaker: Seungwoo
      english: I think older people have been left behind.
      korean: 어르신들이 소외됐다고 생각합니다.
      notes:
        - phrase: left behind
          meaning: 뒤처져 소외된
          explanation: 변화의 속도를 못 따라간 사람들을 말할 때 자주 써요.
    - id: s-6414-06
      speaker: Seungwoo
      english: My mother now takes two buses to talk to a real person.
      korean: 어머니는 이제 직원과 직접 이야기하려고 버스를 두 번 타십니다.

- id: d-6415
  level: B1
  topic: Speaking Exams
  title: Work or walk?
  voices: { Tutor: female, Kangmin: male }
  sentences:
    - id: s-6415-00
      speaker: Tutor
      english: Did you say you work in the park, or walk in the park?
      korean: 공원에서 일한다고 하셨어요, 걷는다고 하셨어요?
    - id: s-6415-01
      speaker: Kangmin
      english: The second one. I can never tell those two apart.
      korean: 두 번째요. 그 둘은 도무지 구별을 못 하겠어요.
      notes:
        - phrase: tell those two apart
          meaning: 그 둘을 구별하다
          explanation: 비슷한 소리나 닮은 사람을 가려낼 때 써요.
    - id: s-6415-02
      speaker: Tutor
      english: For walk, drop your jaw, and don't pronounce the L.
      korean: walk는 턱을 내리고 L은 발음하지 마세요.
      notes:
        - phrase: walk
          meaning: 걷다
          explanation: l은 소리가 없고 '워크'보다 '웍'에 가까워요. work는 입을 덜 벌리고 r 소리를 내요.
    - id: s-6415-03
      speaker: Kangmin
      english: No wonder the last examiner asked if I was a gardener.
      korean: 어쩐지 지난번 시험관이 저더러 정원사냐고 묻더라고요.

- id: d-6416
  level: B1
  topic: Speaking Exams
  title: Someone I look up to
  voices: { Examiner: male, Dasom: female }
  sentences:
    - id: s-6416-00
      speaker: Examiner
      english: Please describe a person you admire, and explain why.
      korean: 존경하는 사람을 설명하고 그 이유를 말해 주세요.
    - id: s-6416-01
      speaker: Dasom
      english: The person I look up to most is my older cousin.
      korean: 제가 가장 존경하는 사람은 사촌 언니입니다.
      notes:
        - phrase: look up to
          meaning: 존경하다
          explanation: 본받고 싶은 사람에게 써요. 반대로 얕보는 것은 look down on이에요.
    - id: s-6416-02
      speaker: Dasom
      english: She quit a safe office job to become a firefighter.
      korean: 언니는 안정적인 사무직을 그만두고 소방관이 됐습니다.
    - id: s-6416-03
      speaker: Dasom
      english: Everyone in the family tried to talk her out of it.
      korean: 가족 모두가 언니를 말리려고 했습니다.
      notes:
        - phrase: talk her out of it
          meaning: 설득해서 말리다
          explanation: 반대로 설득해서 하게 만드는 것은 talk her into it이에요.
    - id: s-6416-04
      speaker: Dasom
      english: She failed the fitness test twice, but she kept training.
      korean: 체력 시험에 두 번 떨어졌지만 훈련을 계속했습니다.
    - id: s-6416-05
      speaker: Dasom
      english: She used to run up our stairs carrying bags of rice.
      spoken: She yoost to run up our stairs carrying bags of rice.
      korean: 쌀 포대를 메고 저희 집 계단을 뛰어오르곤 했습니다.
    - id: s-6416-06
      speaker: Dasom
      english: What I admire most is that she never complained.
      korean: 제가 가장 존경하는 점은 한 번도 불평하지 않았다는 것입니다.
      notes:
        - phrase: What I admire most
          meaning: 내가 가장 존경하는 점
          explanation: What으로 시작해 is that으로 이으면 핵심이 문장 끝에서 돋보여요.
    - id: s-6416-07
      speaker: Examiner
      english: Has she influenced any of your own decisions?
      korean: 그분이 본인의 결정에 영향을 준 적이 있나요?
    - id: s-6416-08
      speaker: Dasom
      english: Definitely. She's the reason I applied to study abroad.
      korean: 물론입니다. 제가 유학을 지원한 것도 언니 덕분입니다.
    - id: s-6416-09
      speaker: Examiner
      english: Does she know how you feel about her?
      korean: 그렇게 생각한다는 걸 그분도 아나요?
    - id: s-6416-10
      speaker: Dasom
      english: I've never told her, but maybe I should.
      korean: 말한 적은 없는데, 말해야 할 것 같습니다.

- id: d-6417
  level: B1
  topic: Speaking Exams
  title: "Role-play: I can't go on the trip"
  voices: { Examiner: female, Hyunsu: male }
  sentences:
    - id: s-6417-00
      speaker: Examiner
      english: We've planned a weekend trip, but now you can't go, so call me.
      korean: 우리가 주말여행을 계획했는데 못 가게 됐으니 저에게 전화하세요.
    - id: s-6417-01
      speaker: Hyunsu
      english: Hi, Laura, I feel terrible about this, but something has come up.
      korean: 여보세요, 로라, 정말 미안한데 일이 생겼어요.
      notes:
        - phrase: something has come up
          meaning: 일이 생겼다
          explanation: 예상 못 한 사정으로 약속을 바꿀 때 꺼내는 첫마디예요.
    - id: s-6417-02
      speaker: Hyunsu
      english: My father is having knee surgery, and I need to be there.
      korean: 아버지가 무릎 수술을 받으셔서 제가 가 있어야 해요.
    - id: s-6417-03
      speaker: Examiner
      english: I'm sorry to hear that, but we've already paid for the rooms.
      korean: 안됐네요, 그런데 방값을 벌써 냈잖아요.
    - id: s-6417-04
      speaker: Hyunsu
      english: I'll ask the hotel if we can push it back a week.
      korean: 일주일 미룰 수 있는지 호텔에 물어볼게요.
      notes:
        - phrase: push it back
          meaning: 일정을 미루다
          explanation: 뒤에 기간을 바로 붙여요. 앞당기는 것은 move it up이에요.
    - id: s-6417-05
      speaker: Examiner
      english: And what if they say no?
      korean: 안 된다고 하면요?
    - id: s-6417-06
      speaker: Hyunsu
      english: Then take your sister in my place, and I'll cover my half.
      korean: 그럼 저 대신 동생분을 데려가세요. 제 몫은 제가 낼게요.
    - id: s-6417-07
      speaker: Hyunsu
      english: Either way, I promise I'll make it up to you.
      korean: 어느 쪽이든 꼭 만회할게요.
      notes:
        - phrase: make it up to you
          meaning: 미안한 일을 만회하다
          explanation: 실망시킨 상대에게 나중에 보상하겠다는 말이에요.

- id: d-6418
  level: B1
  topic: Speaking Exams
  title: Which difficulty level should I pick?
  voices: { Joohee: female, Nate: male }
  sentences:
    - id: s-6418-00
      speaker: Joohee
      english: If I pick the hardest level, will I get a higher score?
      korean: 제일 어려운 난이도를 고르면 점수가 더 높게 나올까?
    - id: s-6418-01
      speaker: Nate
      english: Only if you can handle the questions that come with it.
      korean: 거기 따라오는 문제를 감당할 수 있을 때만 그렇지.
      notes:
        - phrase: Only if
          meaning: ~할 때만
          explanation: 그 조건이 아니면 안 된다는 뜻으로, 짧은 대답으로도 써요.
    - id: s-6418-02
      speaker: Nate
      english: Listen to the sample answers, and choose the one that sounds like you.
      korean: 예시 답변을 들어 보고 너랑 비슷한 걸 골라.
    - id: s-6418-03
      speaker: Joohee
      english: In that case, I'll play it safe and stay in the middle.
      korean: 그렇다면 안전하게 중간으로 갈래.
      notes:
        - phrase: play it safe
          meaning: 안전하게 가다
          explanation: 더 얻을 수 있어도 위험을 피하는 쪽을 택한다는 뜻이에요.

- id: d-6419
  level: B1
  topic: Speaking Exams
  title: A mock interview with feedback
  voices: { Teacher: female, Byungho: male }
  sentences:
    - id: s-6419-00
      speaker: Teacher
      english: I'll ask you one question, and then we'll go over your answer.
      korean: 질문을 하나 드리고 나서 답변을 같이 검토할게요.
      notes:
        - phrase: go over
          meaning: 검토하다
          explanation: 처음부터 하나씩 짚어 가며 살핀다는 뜻이에요.
    - id: s-6419-01
      speaker: Teacher
      english: Tell me about a time when you lost something important.
      korean: 중요한 것을 잃어버렸던 때에 대해 말해 보세요.
    - id: s-6419-02
      speaker: Byungho
      english: I lost my wedding ring once, but I found it later.
      korean: 결혼반지를 한 번 잃어버렸는데 나중에 찾았어요.
    - id: s-6419-03
      speaker: Teacher
      english: You've just given away the ending in your first sentence.
      korean: 첫 문장에서 결말을 다 말해 버리셨네요.
      notes:
        - phrase: given away the ending
          meaning: 결말을 미리 말해 버렸다
          explanation: give away는 비밀이나 반전을 흘린다는 뜻으로도 써요.
    - id: s-6419-04
      speaker: Teacher
      english: Set the scene first. Where were you, and what were you doing?
      korean: 먼저 배경을 깔아 주세요. 어디서 뭘 하고 계셨어요?
      notes:
        - phrase: Set the scene
          meaning: 배경을 설명하다
          explanation: 사건에 앞서 때와 장소, 인물을 알려 주는 것을 말해요.
    - id: s-6419-05
      speaker: Byungho
      english: It was last November, and we were making kimchi at my mother-in-law's.
      korean: 작년 11월이었고 장모님 댁에서 김장을 하고 있었어요.
    - id: s-6419-06
      speaker: Teacher
      english: Good. Now, when did you realize something was wrong?
      korean: 좋아요. 그럼 뭔가 잘못됐다는 걸 언제 알았어요?
    - id: s-6419-07
      speaker: Byungho
      english: I was washing my hands when I noticed it was gone.
      korean: 손을 씻다가 반지가 없어진 걸 알았어요.
    - id: s-6419-08
      speaker: Byungho
      english: By then, we had already filled twelve large containers.
      korean: 그때는 이미 큰 통 열두 개를 다 채운 뒤였어요.
      notes:
        - phrase: By then
          meaning: 그때는 이미
          explanation: 그 시점보다 먼저 끝난 일을 말하므로 had와 과거분사가 잘 따라와요.
    - id: s-6419-09
      speaker: Teacher
      english: Now I really want to know more. How did you feel?
      korean: 이제 정말 뒷이야기가 궁금하네요. 기분이 어땠어요?
    - id: s-6419-10
      speaker: Byungho
      english: My heart sank, and I was too scared to tell my wife.
      korean: 가슴이 철렁했고 너무 무서워서 아내한테 말을 못 했어요.
      notes:
        - phrase: My heart sank
          meaning: 가슴이 철렁했다
          explanation: 나쁜 일을 깨달은 순간의 느낌이에요. sad보다 장면이 생생해져요.
    - id: s-6419-11
      speaker: Teacher
      english: And how did it turn out in the end?
      korean: 그래서 결국 어떻게 됐어요?
    - id: s-6419-12
      speaker: Byungho
      english: It turned up in February, in her father's soup.
      korean: 2월에 장인어른 찌개에서 나왔어요.
      notes:
        - phrase: turned up
          meaning: 뜻밖에 나타났다
          explanation: 잃어버린 물건이 찾지도 않을 때 나오는 경우에 써요.
    - id: s-6419-13
      speaker: Teacher
      english: That's the same story, but now it shows three different tenses.
      korean: 같은 이야기인데 이제 세 가지 시제가 드러나요.
    - id: s-6419-14
      speaker: Byungho
      english: So it's the scene, the problem, my feelings, and then the ending.
      korean: 그러니까 배경, 문제, 제 감정, 그다음에 결말이군요.
    - id: s-6419-15
      speaker: Teacher
      english: Exactly. Prepare two more stories like that for Thursday.
      korean: 맞아요. 목요일까지 그런 이야기를 두 개 더 준비해 오세요.
    - id: s-6419-16
      speaker: Byungho
      english: I'll record them and send them to you the night before.
      spoken: I'll rekord them and send them to you the night before.
      korean: 녹음해서 전날 밤에 보내 드릴게요.

- id: d-6420
  level: B1
  topic: Speaking Exams
  title: Should children do chores?
  voices: { Examiner: male, Eunseo: female }
  sentences:
    - id: s-6420-00
      speaker: Examiner
      english: Do you agree that children should be paid for doing chores?
      korean: 아이들이 집안일을 하면 돈을 받아야 한다는 데 동의하나요?
      notes:
        - phrase: chores
          meaning: 집안일
          explanation: 설거지나 청소처럼 늘 하는 잡일이에요. 숙제인 homework와 헷갈리지 마세요.
    - id: s-6420-01
      speaker: Eunseo
      english: Personally, I'm against the idea, although I understand why parents do it.
      korean: 부모들이 왜 그러는지는 이해하지만 개인적으로는 반대합니다.
      notes:
        - phrase: I'm against
          meaning: ~에 반대한다
          explanation: against는 전치사라 be동사가 필요해요. 찬성은 I'm for예요.
    - id: s-6420-02
      speaker: Eunseo
      english: Helping out is just part of being a family.
      korean: 일을 거드는 것은 가족이라면 당연한 일입니다.
    - id: s-6420-03
      speaker: Examiner
      english: But doesn't it teach them the value of money?
      korean: 하지만 돈의 가치를 가르쳐 주지 않나요?
    - id: s-6420-04
      speaker: Eunseo
      english: It might, but in my experience, it teaches something else.
      korean: 그럴 수도 있지만 제 경험으로는 다른 걸 가르칩니다.
      notes:
        - phrase: in my experience
          meaning: 내 경험으로는
          explanation: 통계를 몰라도 자기 사례로 근거를 댈 수 있게 해 줘요.
    - id: s-6420-05
      speaker: Eunseo
      english: When we paid my son, he started asking the price of everything.
      korean: 아들에게 돈을 줬더니 뭐든 얼마냐고 묻기 시작했습니다.
    - id: s-6420-06
      speaker: Eunseo
      english: That's why we now keep his allowance and his chores separate.
      korean: 그래서 지금은 용돈과 집안일을 따로 둡니다.

- id: d-6421
  level: B1
  topic: Speaking Exams
  title: Do you still write by hand?
  voices: { Examiner: female, Woosung: male }
  sentences:
    - id: s-6421-00
      speaker: Examiner
      english: How often do you write things by hand?
      korean: 손 글씨를 얼마나 자주 쓰나요?
    - id: s-6421-01
      speaker: Woosung
      english: Hardly ever, apart from signing for packages.
      korean: 택배 받을 때 서명하는 것 말고는 거의 안 씁니다.
      notes:
        - phrase: Hardly ever
          meaning: 거의 ~ 않다
          explanation: 부정의 뜻이 들어 있어 not과 함께 쓰지 않아요.
    - id: s-6421-02
      speaker: Woosung
      english: But I make an exception for birthday cards, because it feels more personal.
      korean: 하지만 더 정성이 느껴져서 생일 카드만은 예외로 합니다.

- id: d-6422
  level: B1
  topic: Speaking Exams
  title: An interview schedule with a change
  voices: { Manager: male, Soojung: female }
  sentences:
    - id: s-6422-00
      speaker: Manager
      english: For this question, I'm your manager, and I've left tomorrow's schedule at work.
      korean: 이 문제에서 저는 상사이고, 내일 일정표를 회사에 두고 왔어요.
    - id: s-6422-01
      speaker: Manager
      english: Who am I interviewing first, and at what time?
      korean: 제가 누구를 몇 시에 제일 먼저 면접하나요?
    - id: s-6422-02
      speaker: Soojung
      english: You're scheduled to meet Paul Rivera at nine fifteen.
      korean: 9시 15분에 폴 리베라 씨를 만나시기로 돼 있습니다.
      notes:
        - phrase: You're scheduled to
          meaning: ~하기로 예정돼 있다
          explanation: 표에 적힌 일정을 문장으로 바꿀 때 쓰기 좋은 틀이에요.
    - id: s-6422-03
      speaker: Manager
      english: And there's another interview right before lunch, isn't there?
      korean: 그리고 점심 직전에 면접이 하나 더 있죠?
    - id: s-6422-04
      speaker: Soojung
      english: There was supposed to be one, but it's been called off.
      korean: 원래 하나 있을 예정이었는데 취소됐습니다.
      notes:
        - phrase: called off
          meaning: 취소된
          explanation: 아예 없애는 것은 call off, 뒤로 미루는 것은 put off예요.
    - id: s-6422-05
      speaker: Manager
      english: Do any of the applicants have experience in hotels?
      korean: 지원자 중에 호텔 경력이 있는 사람이 있나요?
    - id: s-6422-06
      speaker: Soojung
      english: Yes, Grace Lin, who's coming at three, has managed one for five years.
      korean: 네, 3시에 오는 그레이스 린 씨가 5년간 호텔을 운영해 왔습니다.
    - id: s-6422-07
      speaker: Soojung
      english: She's the last one, so you should be done by four.
      korean: 그분이 마지막이라 4시까지는 끝나실 겁니다.

- id: d-6423
  level: B1
  topic: Speaking Exams
  title: A holiday in my country
  voices: { Examiner: male, Nahyun: female }
  sentences:
    - id: s-6423-00
      speaker: Examiner
      english: Describe a holiday in your country to someone who's never heard of it.
      korean: 본인 나라의 기념일 하나를 처음 듣는 사람에게 설명해 보세요.
    - id: s-6423-01
      speaker: Nahyun
      english: One that most foreigners don't know about is our alphabet day.
      korean: 외국인들이 잘 모르는 날로 한글날이 있습니다.
    - id: s-6423-02
      speaker: Nahyun
      english: It falls on October ninth, and most people get the day off.
      korean: 10월 9일이고 대부분의 사람이 쉽니다.
      notes:
        - phrase: falls on
          meaning: 날짜가 ~이다
          explanation: 기념일이 어느 날짜나 요일에 해당하는지 말할 때 써요.
    - id: s-6423-03
      speaker: Examiner
      english: A holiday for an alphabet? How did that come about?
      korean: 문자를 위한 공휴일이요? 어떻게 생긴 건가요?
      notes:
        - phrase: come about
          meaning: 생겨나다
          explanation: 어떤 일이 생긴 경위를 물을 때 how와 함께 써요.
    - id: s-6423-04
      speaker: Nahyun
      english: Long ago, we used Chinese characters, which took years to learn.
      korean: 옛날에는 한자를 썼는데 배우는 데 몇 년이 걸렸습니다.
    - id: s-6423-05
      speaker: Nahyun
      english: As a result, most ordinary people couldn't read or write.
      spoken: As a result, most ordinary people couldn't reed or write.
      korean: 그 결과 평범한 사람들 대부분은 읽고 쓰지 못했습니다.
    - id: s-6423-06
      speaker: Nahyun
      english: So a king created simple letters that anyone could pick up.
      korean: 그래서 한 임금이 누구나 쉽게 익힐 수 있는 간단한 글자를 만들었습니다.
      notes:
        - phrase: pick up
          meaning: 쉽게 익히다
          explanation: 오래 공부하지 않고도 자연스럽게 배운다는 느낌이에요.
    - id: s-6423-07
      speaker: Examiner
      english: How do people usually celebrate it?
      korean: 사람들은 보통 그날을 어떻게 기념하나요?
    - id: s-6423-08
      speaker: Nahyun
      english: There are writing contests, but to be honest, most of us sleep in.
      korean: 글짓기 대회가 있지만 솔직히 대부분은 늦잠을 잡니다.
      notes:
        - phrase: sleep in
          meaning: 마음 놓고 늦잠 자다
          explanation: 일부러 늦게까지 자는 거예요. 실수로 늦잠 자는 것은 oversleep이에요.
    - id: s-6423-09
      speaker: Nahyun
      english: It means a lot to my grandmother, though.
      korean: 그래도 저희 할머니께는 의미가 큰 날입니다.
    - id: s-6423-10
      speaker: Nahyun
      english: She learned to read at seventy, and she writes me a letter that day.
      korean: 일흔에 글을 배우셔서 그날이면 제게 편지를 써 주십니다.

- id: d-6424
  level: B1
  topic: Speaking Exams
  title: I answered the wrong question
  voices: { Taejun: male, Examiner: female }
  sentences:
    - id: s-6424-00
      speaker: Taejun
      english: Sorry, I think I've gone off topic. What was the question again?
      korean: 죄송합니다, 주제에서 벗어난 것 같습니다. 질문이 뭐였습니까?
      notes:
        - phrase: gone off topic
          meaning: 주제에서 벗어났다
          explanation: 스스로 알아채고 이렇게 말하면 자연스럽게 되돌아올 수 있어요.
    - id: s-6424-01
      speaker: Examiner
      english: I asked whether you prefer living alone or with other people.
      korean: 혼자 사는 것과 다른 사람과 사는 것 중 어느 쪽이 좋은지 물었어요.
    - id: s-6424-02
      speaker: Taejun
      english: Right, and somehow I ended up talking about my refrigerator.
      korean: 그렇죠, 그런데 어쩌다 보니 냉장고 이야기를 하고 있었습니다.
    - id: s-6424-03
      speaker: Taejun
      english: To get back to the point, I'd rather live alone.
      korean: 본론으로 돌아가면 저는 혼자 사는 편이 좋습니다.

- id: d-6425
  level: B1
  topic: Speaking Exams
  title: Starting a speaking study group
  voices: { Mirae: female, Owen: male, Jisung: male-2 }
  sentences:
    - id: s-6425-00
      speaker: Mirae
      english: We've met three times, and we've mostly just had coffee.
      korean: 우리 세 번 모였는데 거의 커피만 마셨어.
    - id: s-6425-01
      speaker: Jisung
      english: True, and the speaking test is only a month away.
      korean: 맞아, 그리고 말하기 시험은 한 달밖에 안 남았어.
      notes:
        - phrase: a month away
          meaning: 한 달 남은
          explanation: away는 거리뿐 아니라 어떤 날까지 남은 시간에도 써요.
    - id: s-6425-02
      speaker: Owen
      english: Why don't we each draw a question and talk for two minutes?
      korean: 각자 질문을 하나씩 뽑아서 2분 동안 말하는 게 어때?
      notes:
        - phrase: draw a question
          meaning: 질문을 뽑다
          explanation: draw에는 '그리다' 말고 제비나 카드를 '뽑다'라는 뜻도 있어요.
    - id: s-6425-03
      speaker: Mirae
      english: Good, and one of us can keep time while the other takes notes.
      korean: 좋아, 한 명은 시간을 재고 다른 한 명은 메모하면 되겠다.
    - id: s-6425-04
      speaker: Jisung
      english: Just don't correct me while I'm talking, or I'll freeze.
      korean: 내가 말하는 동안에는 고쳐 주지만 마, 안 그러면 얼어 버려.
    - id: s-6425-05
      speaker: Owen
      english: We'll wait until the end and point out only two things.
      korean: 끝날 때까지 기다렸다가 두 가지만 지적할게.
      notes:
        - phrase: point out
          meaning: 짚어 주다
          explanation: 상대가 못 본 것을 알려 준다는 뜻으로, 꼭 비난하는 느낌은 아니에요.
    - id: s-6425-06
      speaker: Mirae
      english: Then put your cup down, because you're going first.
      korean: 그럼 컵 내려놔, 네가 첫 번째니까.

- id: d-6426
  level: B1
  topic: Speaking Exams
  title: A place where I go to think
  voices: { Examiner: female, Ilsung: male }
  sentences:
    - id: s-6426-00
      speaker: Examiner
      english: Tell me about a quiet place where you like to spend time.
      korean: 시간 보내기 좋아하는 조용한 장소에 대해 말해 주세요.
    - id: s-6426-01
      speaker: Ilsung
      english: This may sound odd, but it's the laundromat near my place.
      korean: 이상하게 들릴지 모르지만 집 근처 빨래방입니다.
      notes:
        - phrase: This may sound odd
          meaning: 이상하게 들릴지 모르지만
          explanation: 뜻밖의 답을 내놓기 전에 듣는 사람을 준비시켜요.
    - id: s-6426-02
      speaker: Ilsung
      english: I go late on Sunday nights, when I have it all to myself.
      korean: 그곳을 혼자 독차지할 수 있는 일요일 늦은 밤에 갑니다.
      notes:
        - phrase: all to myself
          meaning: 나 혼자 독차지하여
          explanation: have와 함께 써서 공간을 남과 나누지 않아도 된다는 뜻이에요.
    - id: s-6426-03
      speaker: Ilsung
      english: It's warm, and the whole room smells like clean towels.
      korean: 따뜻하고 실내 가득 깨끗한 수건 냄새가 납니다.
    - id: s-6426-04
      speaker: Examiner
      english: What do you do while you're waiting?
      korean: 기다리는 동안 무엇을 하나요?
    - id: s-6426-05
      speaker: Ilsung
      english: Nothing at all, which is exactly the point.
      korean: 아무것도 안 하는데, 바로 그게 핵심입니다.
    - id: s-6426-06
      speaker: Ilsung
      english: Watching the clothes go around helps me clear my head.
      korean: 빨래가 돌아가는 걸 보고 있으면 머리가 맑아집니다.
      notes:
        - phrase: clear my head
          meaning: 머리를 식히다
          explanation: 복잡한 생각을 비운다는 뜻이에요. 산책이나 운동의 이유로도 좋아요.

- id: d-6427
  level: B1
  topic: Speaking Exams
  title: If you had a free year
  voices: { Examiner: male, Roa: female }
  sentences:
    - id: s-6427-00
      speaker: Examiner
      english: What would you do if you didn't have to work for a year?
      korean: 1년 동안 일을 안 해도 된다면 무엇을 하겠어요?
    - id: s-6427-01
      speaker: Roa
      english: If money weren't a problem, I'd walk along the entire coast of Korea.
      korean: 돈이 문제가 안 된다면 한국의 해안 전체를 따라 걷겠습니다.
      notes:
        - phrase: If money weren't
          meaning: 돈이 ~이 아니라면
          explanation: 사실과 다른 가정에서는 주어가 단수여도 were를 쓸 수 있어요.
    - id: s-6427-02
      speaker: Roa
      english: I've always wanted to, but I've never had more than a week off.
      korean: 늘 그러고 싶었지만 일주일 넘게 쉬어 본 적이 없습니다.
    - id: s-6427-03
      speaker: Examiner
      english: I hope you get the chance one day.
      korean: 언젠가 기회가 오면 좋겠네요.

- id: d-6428
  level: B1
  topic: Speaking Exams
  title: Taking the test from home
  voices: { Proctor: female, Gyumin: male }
  sentences:
    - id: s-6428-00
      speaker: Proctor
      english: Before we begin, please show me the whole room with your camera.
      korean: 시작하기 전에 카메라로 방 전체를 보여 주세요.
    - id: s-6428-01
      speaker: Gyumin
      english: Sure, but please excuse the mess behind the door.
      korean: 네, 그런데 문 뒤가 지저분한 건 양해해 주세요.
      notes:
        - phrase: excuse the mess
          meaning: 지저분해도 양해해 주세요
          explanation: 치우지 못한 공간을 남에게 보일 때 으레 하는 말이에요.
    - id: s-6428-02
      speaker: Proctor
      english: What are those yellow notes stuck to the wall?
      korean: 벽에 붙어 있는 저 노란 메모는 뭔가요?
    - id: s-6428-03
      speaker: Gyumin
      english: Oh, they're English phrases. I completely forgot they were there.
      korean: 아, 영어 표현이에요. 거기 있는 걸 완전히 잊고 있었어요.
    - id: s-6428-04
      speaker: Proctor
      english: They'll have to come down before I can start the test.
      korean: 그걸 떼셔야 시험을 시작할 수 있어요.
    - id: s-6428-05
      speaker: Gyumin
      english: Done. What happens if I get disconnected halfway through?
      korean: 뗐어요. 도중에 연결이 끊기면 어떻게 되나요?
      notes:
        - phrase: halfway through
          meaning: 도중에
          explanation: 꼭 절반이 아니어도 한창 진행되는 중간을 가리켜요.
    - id: s-6428-06
      speaker: Proctor
      english: Log back in, and we'll pick up where we left off.
      korean: 다시 로그인하시면 멈춘 데서부터 이어서 할 거예요.
      notes:
        - phrase: where we left off
          meaning: 멈췄던 곳에서
          explanation: pick up과 함께 써서 중단한 일을 이어 간다는 뜻이 돼요.

- id: d-6429
  level: B1
  topic: Speaking Exams
  title: Advice for a new student
  voices: { Examiner: male, Yoonah: female }
  sentences:
    - id: s-6429-00
      speaker: Examiner
      english: A student can live on campus or rent a cheaper room an hour away.
      korean: 한 학생이 교내에 살 수도 있고 한 시간 거리의 더 싼 방을 빌릴 수도 있어요.
    - id: s-6429-01
      speaker: Examiner
      english: What advice would you give her?
      korean: 그 학생에게 어떤 조언을 하겠어요?
    - id: s-6429-02
      speaker: Yoonah
      english: Both options have their pros and cons.
      korean: 두 선택 모두 장단점이 있습니다.
      notes:
        - phrase: pros and cons
          meaning: 장단점
          explanation: 순서가 굳어진 표현이라 좋은 점인 pros를 먼저 말해요.
    - id: s-6429-03
      speaker: Yoonah
      english: But if I were in her shoes, I'd live on campus.
      korean: 하지만 제가 그 학생 입장이라면 교내에 살겠습니다.
      notes:
        - phrase: in her shoes
          meaning: 그 사람 입장이라면
          explanation: 남의 신발을 신어 본다는 비유로, 조언을 가정의 형태로 부드럽게 해요.
    - id: s-6429-04
      speaker: Yoonah
      english: The first year is when you make most of your friends.
      korean: 1학년은 친구를 가장 많이 사귀는 때입니다.
    - id: s-6429-05
      speaker: Examiner
      english: What if she's worried about the cost?
      korean: 비용을 걱정한다면요?
    - id: s-6429-06
      speaker: Yoonah
      english: She could spend those two hours a day working instead of commuting.
      korean: 하루 두 시간을 통학 대신 일하는 데 쓸 수 있습니다.
    - id: s-6429-07
      speaker: Yoonah
      english: That would probably make up for the higher rent.
      korean: 그러면 더 비싼 방값을 아마 메울 수 있을 겁니다.
      notes:
        - phrase: make up for
          meaning: 메우다
          explanation: 손해나 부족한 부분을 다른 것으로 채운다는 뜻이에요.

- id: d-6430
  level: B1
  topic: Speaking Exams
  title: My score is about to expire
  voices: { Wonho: male, Beth: female }
  sentences:
    - id: s-6430-00
      speaker: Wonho
      english: I just found out that my speaking score expires next month.
      korean: 내 말하기 점수가 다음 달에 만료된다는 걸 방금 알았어.
      notes:
        - phrase: expires
          meaning: 만료되다
          explanation: 성적, 여권, 쿠폰을 주어로 해서 능동형으로 써요.
    - id: s-6430-01
      speaker: Beth
      english: Has it been two years already? You'll have to retake it.
      korean: 벌써 2년이 됐어? 다시 봐야겠네.
    - id: s-6430-02
      speaker: Wonho
      english: The trouble is, I haven't practiced once since then.
      korean: 문제는 그 뒤로 한 번도 연습을 안 했다는 거야.
    - id: s-6430-03
      speaker: Beth
      english: Then call me every evening, and we'll brush up together.
      korean: 그럼 저녁마다 나한테 전화해, 같이 감을 되살려 보자.
      notes:
        - phrase: brush up
          meaning: 실력을 되살리다
          explanation: 예전에 배운 것을 다시 다듬는다는 뜻이에요. 대상은 on 뒤에 붙여요.

- id: d-6431
  level: B1
  topic: Speaking Exams
  title: A time I helped a stranger
  voices: { Examiner: female, Sanghoon: male }
  sentences:
    - id: s-6431-00
      speaker: Examiner
      english: Can you tell me about a time you helped someone you didn't know?
      korean: 모르는 사람을 도왔던 때에 대해 말해 주시겠어요?
    - id: s-6431-01
      speaker: Sanghoon
      english: A few months ago, I came across a tourist who looked completely lost.
      korean: 몇 달 전에 길을 잃고 헤매는 듯한 관광객을 우연히 봤습니다.
      notes:
        - phrase: came across
          meaning: 우연히 마주쳤다
          explanation: 찾고 있지 않던 사람이나 물건을 만났을 때 써요.
    - id: s-6431-02
      speaker: Sanghoon
      english: He was looking for the street where his mother was born.
      korean: 그분은 어머니가 태어난 거리를 찾고 있었습니다.
    - id: s-6431-03
      speaker: Sanghoon
      english: The name had changed, so we asked around in the old shops.
      korean: 이름이 바뀌어서 저희는 오래된 가게들을 돌며 물어봤습니다.
      notes:
        - phrase: asked around
          meaning: 여기저기 물어봤다
          explanation: 한 사람이 아니라 여러 사람에게 수소문한다는 뜻이에요.
    - id: s-6431-04
      speaker: Examiner
      english: Did you manage to find it?
      korean: 결국 찾아냈나요?
    - id: s-6431-05
      speaker: Sanghoon
      english: We did, and a barber even remembered her family.
      korean: 찾았고, 한 이발사는 그 가족을 기억하기까지 했습니다.
    - id: s-6431-06
      speaker: Sanghoon
      english: I was two hours late for dinner, but it was worth it.
      korean: 저녁 약속에 두 시간 늦었지만 그럴 가치가 있었습니다.
      notes:
        - phrase: it was worth it
          meaning: 그럴 가치가 있었다
          explanation: 고생한 경험담을 긍정적으로 맺는 한마디예요. 끝의 it을 빼지 않아요.

- id: d-6432
  level: B1
  topic: Speaking Exams
  title: "Role-play: asking about a rental car"
  voices: { Examiner: male, Chaemin: female }
  sentences:
    - id: s-6432-00
      speaker: Examiner
      english: You need to rent a car for a family trip, so ask me a few questions.
      korean: 가족 여행에 쓸 차를 빌려야 하니 저에게 몇 가지 질문을 하세요.
    - id: s-6432-01
      speaker: Chaemin
      english: Hi, I was wondering if you had a van available this weekend.
      korean: 안녕하세요, 이번 주말에 빌릴 수 있는 승합차가 있는지 궁금해서요.
      notes:
        - phrase: I was wondering if
          meaning: ~인지 궁금해서요
          explanation: 과거형이지만 지금 묻는 말이에요. Do you have보다 한결 공손해요.
    - id: s-6432-02
      speaker: Examiner
      english: We have one left, and it seats seven people.
      korean: 한 대 남았고 7인승입니다.
    - id: s-6432-03
      speaker: Chaemin
      english: Could you tell me how much it costs per day?
      korean: 하루에 얼마인지 알려 주시겠어요?
      notes:
        - phrase: how much it costs
          meaning: 얼마인지
          explanation: Could you tell me 뒤에서는 does 없이 주어, 동사 순서로 말해요.
    - id: s-6432-04
      speaker: Examiner
      english: It's ninety dollars, not including insurance.
      korean: 보험료를 빼고 90달러입니다.
    - id: s-6432-05
      speaker: Chaemin
      english: That's a little over my budget, so is there any way to lower it?
      korean: 예산을 조금 넘는데 낮출 방법이 있을까요?
    - id: s-6432-06
      speaker: Examiner
      english: You'd save ten percent if you paid in advance.
      korean: 미리 결제하시면 10퍼센트를 아끼실 수 있습니다.
    - id: s-6432-07
      speaker: Chaemin
      english: That helps. One last thing, will a wheelchair fit in the back?
      korean: 그럼 도움이 되네요. 마지막으로, 뒤에 휠체어가 들어갈까요?
      notes:
        - phrase: One last thing
          meaning: 마지막으로 하나만
          explanation: 질문을 여러 개 할 때 이제 끝난다는 것을 알려 줘요.
    - id: s-6432-08
      speaker: Examiner
      english: It will, as long as it folds up.
      korean: 접히기만 하면 들어갑니다.
    - id: s-6432-09
      speaker: Chaemin
      english: So that's eighty-one dollars a day, plus insurance, right?
      korean: 그럼 하루 81달러에 보험료는 별도, 맞죠?
    - id: s-6432-10
      speaker: Examiner
      english: That's correct, and that completes this task.
      korean: 맞습니다, 이것으로 이 문제는 끝입니다.
